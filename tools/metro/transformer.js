// Expo's transformer, except that an export for both phones compiles a file once when it is the same for both.
// Metro sends a file to the same worker every time. A store build has one platform, so it shares nothing.
const { unstable_transformerPath } = require('expo/metro-config');

const expo = require(unstable_transformerPath);

/** All that Expo compiles differently for iOS and Android. */
const NAMES_THE_PLATFORM = /\bPlatform\b|EXPO_OS/;
const compiled = new Map();

exports.transform = (config, root, filename, data, options) => {
  const compile = () => expo.transform(config, root, filename, data, options);
  const { platform, ...settings } = options;
  if (platform === 'web' || options.dev || options.type === 'asset' || NAMES_THE_PLATFORM.test(data))
    return compile();
  const key = [filename, JSON.stringify(settings), data].join('\0');
  if (!compiled.has(key)) compiled.set(key, compile());
  return compiled.get(key);
};
