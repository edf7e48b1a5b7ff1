const config = require('../../app.config');

// The icon is built into the dev client, and its path does not hold from this folder.
module.exports = {
  ...config,
  icon: undefined,
  web: {favicon: require.resolve(`../../${config.web.favicon}`)},
};
