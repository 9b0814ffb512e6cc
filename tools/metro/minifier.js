// Metro's minifier. Its default, terser, took a third of the web build and left the bundle larger.
const remapping = require('@jridgewell/remapping');
const { minifySync } = require('oxc-minify');

module.exports = ({ filename, code, map }) => {
  const small = minifySync('module.js', code, {
    compress: { target: 'es2020' },
    codegen: { asciiOnly: true, legalComments: 'inline' },
    sourcemap: true,
  });
  if (small.errors.length > 0) throw new Error(`${filename}: ${small.errors[0].message}`);
  return { code: small.code.trimEnd(), map: remapping([small.map, map], () => null) };
};
