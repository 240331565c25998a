export const syncRoutes = { pushed: {}, modals: {} };
