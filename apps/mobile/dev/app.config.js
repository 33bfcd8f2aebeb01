const path = require('node:path');
const { getConfig } = require('expo/config');

const { name, slug, scheme, userInterfaceStyle, ios, android } = getConfig(
  path.join(__dirname, '..'),
  { skipPlugins: true },
).exp;

module.exports = {
  name,
  slug,
  scheme,
  userInterfaceStyle,
  ios,
  android,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};
