/** In points. Use a control's size as `minHeight`, so that it grows with the font scale. */
export const sizes = {
  touchTarget: 44,
  button: 54,
  field: 48,
  chip: 36,
  iconButton: 40,
  iconTile: 36,
  floatingButton: 52,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  iconStroke: 1.8,
} as const;
