export const stayScreens = {};
