module.exports = {
  dependencies: {
    // iOS scans by itself, and this package's ML Kit breaks Apple Silicon simulators.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
