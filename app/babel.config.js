module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  // Paper's index would load every one of its components at launch.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
