export const voyageRoutes = [];
