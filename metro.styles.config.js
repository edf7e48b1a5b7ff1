const path = require('node:path');
const {withNativeWind} = require('nativewind/metro');

module.exports = config =>
  withNativeWind(config, {
    input: path.join(__dirname, 'src/styles/global.css'),
    configPath: path.join(__dirname, 'tailwind.config.ts'),
    // The default is 14 on phones and 16 in a browser.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
