const {getDefaultConfig} = require('expo/metro-config');
const withStyles = require('./metro.styles.config');

module.exports = withStyles(getDefaultConfig(__dirname));
