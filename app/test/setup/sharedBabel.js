// Jest keeps a cache for each project, and compiling the libraries takes about a
// minute. The code is the same for both platforms, so they share this one.
const fs = require('node:fs');
const path = require('node:path');
const babel = require('babel-jest').default.createTransformer();

const getCacheKey = (source, file, options) =>
  babel.getCacheKey(source, file, { ...options, configString: '' });

const compileOnce = (source, file, options) => {
  const folder = path.join(options.config.cacheDirectory, 'shared-babel');
  const kept = path.join(folder, getCacheKey(source, file, options));
  if (fs.existsSync(kept)) return JSON.parse(fs.readFileSync(kept, 'utf8'));

  const compiled = babel.process(source, file, options);
  // Another worker must never read half a file.
  const partial = `${kept}.${process.pid}`;
  fs.mkdirSync(folder, { recursive: true });
  fs.writeFileSync(partial, JSON.stringify(compiled));
  fs.renameSync(partial, kept);
  return compiled;
};

module.exports = { canInstrument: true, getCacheKey, process: compileOnce };
