module.exports = {
  // `npx react-native-asset` links these directories into both native projects.
  assets: ['./src/assets/fonts', './src/assets/sounds'],
};
