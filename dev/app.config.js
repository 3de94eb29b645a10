module.exports = {
  name: 'Sheaf',
  slug: 'sheaf-dev',
  version: require('../package.json').version,
  scheme: 'sheaf',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
};
