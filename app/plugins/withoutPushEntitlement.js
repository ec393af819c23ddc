import configPlugins from 'expo/config-plugins.js';

/**
 * Removes the remote push entitlement that expo-notifications adds on iOS. Plugins run in reverse
 * order, so this one must be listed before it.
 */
export default function withoutPushEntitlement(config) {
  return configPlugins.withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
}
