export const formWrites = {};
