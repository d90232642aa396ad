const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const appConfig = require('./app.config');
const { writePortalPage } = require('./scripts/portalPage');

// Expo copies public/ into the web build once Metro has started.
writePortalPage(appConfig().extra.supabase);

const config = getDefaultConfig(__dirname);

// The web bundle inlines the app's configuration, so cached output must not outlive a change to it.
config.cacheVersion += JSON.stringify(appConfig());
// Metro's default is a single worker on two cores.
config.maxWorkers = Math.max(config.maxWorkers, 2);
config.resolver.assetExts.push('wasm');
config.resolver.blockList = [
  ...[config.resolver.blockList].flat(),
  /[\\/](\.cache|test-results|bench[\\/]peers)[\\/]/,
];

// BILLING_ADAPTER names the module that sells plans in this build; see docs/plans.md.
const adapter = process.env.BILLING_ADAPTER;
config.resolver.resolveRequest = (context, name, platform) =>
  adapter && name.endsWith('/storeAdapter')
    ? { type: 'sourceFile', filePath: path.resolve(__dirname, adapter) }
    : context.resolveRequest(context, name, platform);

module.exports = config;
