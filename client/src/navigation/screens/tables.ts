export const tablesScreens = {};
