const babelJest = require('babel-jest');

/**
 * babel-jest, with a cache key that depends on `babelOptions` and not on the whole Jest project,
 * so that React Native is compiled once per platform and not once per project.
 */
function createTransformer(babelOptions) {
  const transformer = babelJest.createTransformer(babelOptions);
  const configString = JSON.stringify(babelOptions);

  return {
    ...transformer,
    getCacheKey: (source, path, options) =>
      transformer.getCacheKey(source, path, { ...options, configString })
  };
}

module.exports = { createTransformer };
