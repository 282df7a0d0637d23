export const eventsScreens = {};
