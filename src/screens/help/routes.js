export const helpRoutes = [];
