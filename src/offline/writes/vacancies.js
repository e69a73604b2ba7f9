export const vacancyWrites = {};
