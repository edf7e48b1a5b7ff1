const path = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');
const withStyles = require('../../metro.styles.config');

// The default folders leave out the app's own source, two levels up.
module.exports = withStyles({
  ...getDefaultConfig(__dirname),
  watchFolders: [path.resolve(__dirname, '../..')],
});
