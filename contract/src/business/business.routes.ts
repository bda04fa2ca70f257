export const businessRoutes = {};
