/** Babel options for code that runs in Node without React Native. */
module.exports = {
  configFile: false,
  presets: [['@babel/preset-env', {targets: {node: 'current'}}]],
};
