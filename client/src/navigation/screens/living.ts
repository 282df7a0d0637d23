export const livingScreens = {};
