const { version } = require('./package.json');

module.exports = {
  name: 'Seabag',
  slug: 'seabag',
  version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
};
