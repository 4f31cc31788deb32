const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Leaves imports and exports to Babel, as bare React Native does. Expo's own transform writes a
// getter for every export, which takes the bytecode past 8 MB.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
