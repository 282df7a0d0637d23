export const amenities = {};
