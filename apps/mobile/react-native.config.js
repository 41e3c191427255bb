const path = require('node:path');

module.exports = {
  dependencies: {
    // A peer that react-native-quick-crypto loads on start. Autolinking skips peers.
    'react-native-quick-base64': {
      root: path.dirname(require.resolve('react-native-quick-base64/package.json')),
    },
  },
};
