export const radii = { small: 8, control: 12, card: 16, sheet: 24, pill: 999 } as const;
