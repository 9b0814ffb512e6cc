// Prebuild copies expo, react and react-native into `dependencies`, from where they would be installed with the
// command line. This takes out again whatever `devDependencies` already has.
const { readFile, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

async function dropCopies(mod) {
  const path = join(mod.modRequest.projectRoot, 'package.json');
  const manifest = JSON.parse(await readFile(path, 'utf8'));
  const own = Object.entries(manifest.dependencies ?? {}).filter(([name]) => !manifest.devDependencies[name]);
  manifest.dependencies = own.length > 0 ? Object.fromEntries(own) : undefined;
  await writeFile(path, `${JSON.stringify(manifest, null, 2)}\n`);
  return mod;
}

module.exports = (config) =>
  withDangerousMod(withDangerousMod(config, ['ios', dropCopies]), ['android', dropCopies]);
