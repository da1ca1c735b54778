const { expo } = require("../app.json");

module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: ["ios", "android", "web"],
  web: { output: "single" },
};
