module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // Metro implements import() itself; Jest does not.
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};
