export const shiftsRoutes = {};
