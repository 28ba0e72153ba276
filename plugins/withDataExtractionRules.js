const { cp } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';

async function copyRulesFile(modConfig) {
  await cp(
    path.join(__dirname, 'dataExtractionRules.xml'),
    path.join(
      modConfig.modRequest.platformProjectRoot,
      `app/src/main/res/xml/${RESOURCE_NAME}.xml`,
    ),
  );
  return modConfig;
}

function referenceRulesFile(modConfig) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
  return modConfig;
}

/**
 * From Android 12, `allowBackup: false` does not cover device-to-device transfer. These rules do.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withDataExtractionRules(config) {
  return withAndroidManifest(
    withDangerousMod(config, ['android', copyRulesFile]),
    referenceRulesFile,
  );
};
