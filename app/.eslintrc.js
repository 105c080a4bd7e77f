module.exports = {
  // Lint runs from the repository's root, where there is no Babel config.
  parserOptions: { babelOptions: { cwd: __dirname } },
};
