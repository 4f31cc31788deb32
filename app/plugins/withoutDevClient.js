const { createRunOncePlugin } = require('expo/config-plugins');

// Expo runs expo-dev-client's plugin wherever it is installed, even if only for another workspace.
// That adds a link scheme and a local-network prompt. A plugin runs once, so this takes its turn.
module.exports = createRunOncePlugin((config) => config, 'expo-dev-client');
