// From Android 12, `allowBackup: false` may leave phone-to-phone transfer on. Only extraction rules turn it off.
const { join } = require('node:path');
const { AndroidConfig, XML, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE = 'data_extraction_rules';

/** Android copies each of these apart, so leaving out `root` does not leave out the folders inside it. */
const DOMAINS = ['root', 'file', 'database', 'sharedpref'].flatMap((domain) => [domain, `device_${domain}`]);

const nothing = { exclude: [...DOMAINS, 'external'].map((domain) => ({ $: { domain, path: '.' } })) };

async function writeRules(config) {
  await XML.writeXMLAsync({
    path: join(config.modRequest.platformProjectRoot, `app/src/main/res/xml/${RESOURCE}.xml`),
    xml: { 'data-extraction-rules': { 'cloud-backup': nothing, 'device-transfer': nothing } },
  });
  return config;
}

function nameRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RESOURCE}`;
  return config;
}

module.exports = (config) => withAndroidManifest(withDangerousMod(config, ['android', writeRules]), nameRules);
