export const vacancyRoutes = [];
