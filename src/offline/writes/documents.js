export const documentWrites = {};
