// Compiles code for the iOS and Android projects. Babel is slow, so it gets only the app's source and what
// libraries ship uncompiled, and both platforms share its results.
const { createHash } = require('node:crypto');
const { existsSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { createTransformer } = require('babel-jest');
const { transform } = require('sucrase');

const COMPILED_LIBRARY = /node_modules[\\/](?!@?react-native[\\/]).*\.m?js$/;
/** Outside a production build, this is all that Expo's preset compiles differently for the two phones. */
const PLATFORM = 'process.env.EXPO_OS';

const digest = (...parts) => createHash('sha1').update(parts.join('\0')).digest('hex');
const toolchain = digest(
  ...['./phoneTransformer.js', '../../babel.config.js', '../../package-lock.json'].map((path) =>
    readFileSync(require.resolve(path)),
  ),
);

exports.createTransformer = ({ platform }) => {
  const babel = createTransformer({ caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform } });
  const getCacheKey = (source, path, { instrument }) =>
    digest(toolchain, path, source, instrument, source.includes(PLATFORM) && platform);

  function withBabel(source, path, options) {
    const kept = join(options.config.cacheDirectory, `babel-${getCacheKey(source, path, options)}`);
    if (!existsSync(kept)) {
      const draft = `${kept}-${process.pid}`;
      writeFileSync(draft, JSON.stringify(babel.process(source, path, { ...options, instrument: false })));
      renameSync(draft, kept);
    }
    return JSON.parse(readFileSync(kept, 'utf8'));
  }

  const toCommonJs = (source, filePath) =>
    transform(source.replaceAll(PLATFORM, `'${platform}'`), {
      filePath,
      transforms: ['imports', 'jsx', 'jest'],
      jsxRuntime: 'automatic',
      production: true,
      disableESTransforms: true,
    });

  return {
    getCacheKey,
    process: (source, path, options) =>
      (COMPILED_LIBRARY.test(path) ? toCommonJs : withBabel)(source, path, options),
  };
};
