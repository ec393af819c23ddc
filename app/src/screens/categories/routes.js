export const categoriesRoutes = {};
