const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/** expo-notifications always adds the push entitlement. Local notifications do not need it. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/** expo-task-manager always adds the `fetch` mode. The location task needs only `location`. */
function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withoutUnusedCapabilities(config) {
  return withoutBackgroundFetch(withoutPushEntitlement(config));
};
