export const timesRoutes = {};
