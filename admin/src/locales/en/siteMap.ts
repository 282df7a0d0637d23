export const siteMap = {};
