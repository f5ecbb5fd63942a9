const { withEntitlementsPlist, withInfoPlist } = require("expo/config-plugins");

/**
 * expo-notifications always asks iOS for push, and expo-task-manager for
 * background fetch. Our notices are local and our only task is location.
 */
module.exports = function withoutUnusedCapabilities(config) {
  const withoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });
  return withInfoPlist(withoutPush, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes.filter(
      (mode) => mode !== "fetch",
    );
    return mod;
  });
};
