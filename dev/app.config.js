const appConfig = require("../app.config");

module.exports = {
  ...appConfig,
  platforms: ["web"],
  web: { output: "single", favicon: "../assets/icon.png" },
  plugins: [],
  locales: {},
  experiments: { ...appConfig.experiments, typedRoutes: false },
};
