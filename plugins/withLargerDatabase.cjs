const { withGradleProperties } = require('expo/config-plugins');

// AsyncStorage's default of 6 MB on Android holds only about 3,000 reports.
const DATABASE_SIZE = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '50' };

function setDatabaseSize(config) {
  const otherEntries = config.modResults.filter((entry) => entry.key !== DATABASE_SIZE.key);
  return { ...config, modResults: [...otherEntries, DATABASE_SIZE] };
}

module.exports = function withLargerDatabase(config) {
  return withGradleProperties(config, setDatabaseSize);
};
