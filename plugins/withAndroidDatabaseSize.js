const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// A ceiling, not a reservation. AsyncStorage's default of 6 MB holds a few hundred runs at most.
const DATABASE_SIZE_MB = 512;

module.exports = function withAndroidDatabaseSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return gradleConfig;
  });
};
