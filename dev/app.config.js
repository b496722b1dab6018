const { name, slug, version, orientation, userInterfaceStyle, experiments, icon } =
  require("../app.json").expo;

// Expo Go and the preview ignore the native build settings, so those are not repeated here.
module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  experiments,
  icon: `../${icon}`,
  platforms: ["ios", "android", "web"],
  web: { favicon: require.resolve(`../${icon}`) },
};
