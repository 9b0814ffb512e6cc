// From Android 12, `allowBackup: false` stops cloud backups only. Copying to a new phone has rules of its own.
const { AndroidConfig, withAndroidManifest, withDangerousMod, XML } = require('expo/config-plugins');
const { join } = require('node:path');

const RULES = 'data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

async function writeRules(config) {
  const nothing = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
  await XML.writeXMLAsync({
    path: join(config.modRequest.platformProjectRoot, `app/src/main/res/xml/${RULES}.xml`),
    xml: { 'data-extraction-rules': { 'cloud-backup': nothing, 'device-transfer': nothing } },
  });
  return config;
}

function nameRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RULES}`;
  return config;
}

module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', writeRules]), nameRules);
