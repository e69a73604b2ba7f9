export const payRoutes = [];
