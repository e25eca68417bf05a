// Explicit, because the router's own entry looks for routes under each project root.
export const routeContext = require.context("./app", true, /\.tsx?$/);
