import configPlugins from 'expo/config-plugins.js';

const CAPACITY_PROPERTY = 'AsyncStorage_db_size_in_MB';

// Enough for the limit of 200,000 events, twice: a transaction writes new chunks before it removes old ones.
const CAPACITY_MB = 512;

/** Raises AsyncStorage's default cap of 6 MB on Android. */
export default function withStorageCapacity(config) {
  return configPlugins.withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: [
      ...gradleConfig.modResults.filter(({ key }) => key !== CAPACITY_PROPERTY),
      { type: 'property', key: CAPACITY_PROPERTY, value: String(CAPACITY_MB) },
    ],
  }));
}
