export const partnerRoutes = {};
