module.exports = {
  name: 'Dossard',
  slug: 'dossard-preview',
  scheme: 'dossard',
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  experiments: { reactCompiler: true },
};
