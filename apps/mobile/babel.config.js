const { INLINED_VARIABLE_NAMES } = require('./scripts/releaseSettings');

module.exports = {
  extends: '../../babel.config.js',
  plugins: [['transform-inline-environment-variables', { include: INLINED_VARIABLE_NAMES }]],
};
