export const storeRoutes = {};
