module.exports = {
  name: 'Dossard',
  slug: 'dossard-preview',
  scheme: 'dossard',
  version: require('../package.json').version,
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  experiments: { reactCompiler: true },
};
