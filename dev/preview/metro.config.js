const {getDefaultConfig} = require('expo/metro-config');
const {resolveRepositoryPath} = require('../paths');

const config = getDefaultConfig(__dirname);
config.watchFolders = [resolveRepositoryPath()];

module.exports = config;
