export const signature = {};
