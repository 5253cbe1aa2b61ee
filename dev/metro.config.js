const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativewind } = require('nativewind/metro');

const repositoryDirectory = path.dirname(__dirname);

const config = getDefaultConfig(__dirname);
config.watchFolders = [repositoryDirectory];
config.resolver.sourceExts.push('sql');

module.exports = withNativewind(config, { disableTypeScriptGeneration: true });
