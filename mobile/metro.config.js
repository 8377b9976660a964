const { getDefaultConfig } = require('expo/metro-config');
const withEagerCompilation = require('./plugins/withEagerCompilation');

const config = getDefaultConfig(__dirname);

// pdf.js and the script that drives it run in a browser engine, not in the app's own. As assets
// they ship untouched and cost nothing until a PDF is opened.
config.resolver.assetExts.push('min.mjs', 'page.mjs');

// The web build's fonts.
config.resolver.assetExts.push('woff2');

// In a browser, a module is run when it is first used, so the lock screen waits only for its own.
config.transformer.getTransformOptions = async (entries, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
});

module.exports = withEagerCompilation(config);
