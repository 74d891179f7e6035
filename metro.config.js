const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

const escapeRegExp = text => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

// Metro would otherwise crawl and watch the Python environment and the audio files.
const blockList = ['build', 'server'].map(
  name => new RegExp(`^${escapeRegExp(path.join(__dirname, name, path.sep))}`),
);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList },
});
