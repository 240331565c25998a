const resolve = require('react-native-reanimated/jest/resolver');

// Jest misreads chrono-node's export pattern with two stars, so Node resolves it.
module.exports = (request, options) =>
  request.startsWith('chrono-node/')
    ? require.resolve(request, { paths: [options.basedir] })
    : resolve(request, options);
