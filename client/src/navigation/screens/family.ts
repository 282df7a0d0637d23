export const familyScreens = {};
