const { expo } = require('../app.json');

module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  icon: '../assets/icon.png',
  web: { output: 'single', favicon: '../assets/icon.png' },
};
