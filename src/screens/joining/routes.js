export const joiningRoutes = [];
