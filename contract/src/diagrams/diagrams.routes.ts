export const diagramRoutes = {};
