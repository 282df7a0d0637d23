export const destination = {};
