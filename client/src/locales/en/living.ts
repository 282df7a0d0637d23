export const living = {};
