export const statsRoutes = {};
