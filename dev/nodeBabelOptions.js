/** Babel options for code that runs in Node without React Native. */
module.exports = {
  configFile: false,
  plugins: [
    '@babel/plugin-transform-dynamic-import',
    '@babel/plugin-transform-modules-commonjs',
  ],
};
