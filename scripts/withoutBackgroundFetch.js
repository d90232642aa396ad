// An Expo config plugin. expo-task-manager adds the `fetch` background mode, but sync runs through
// expo-background-task, which uses only `processing`.
const { withInfoPlist } = require('expo/config-plugins');

function removeFetchMode(config) {
  const infoPlist = config.modResults;
  infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
  return config;
}

module.exports = (config) => withInfoPlist(config, removeFetchMode);
