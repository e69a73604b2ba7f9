export const profileWrites = {};
