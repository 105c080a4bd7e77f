export const timeRoutes = {};
