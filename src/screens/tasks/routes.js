export const taskRoutes = [];
