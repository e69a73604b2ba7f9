export const payrollWrites = {};
