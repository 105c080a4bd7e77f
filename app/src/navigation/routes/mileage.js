export const mileageRoutes = {};
