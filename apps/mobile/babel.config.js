module.exports = {
  extends: '../../babel.config.js',
  plugins: [['transform-inline-environment-variables', { include: ['LIASSE_API_ORIGIN'] }]],
};
