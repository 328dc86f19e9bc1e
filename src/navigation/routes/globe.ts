export const globeRoutes = {};
