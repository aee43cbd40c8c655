const fs = require('node:fs');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

// Gradle merges this into release builds only, so a development build can still reach Metro.
// Without the discovery service, ML Kit's transport library drops its usage metrics unstored.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
  <uses-permission android:name="android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove" />
  <application>
    <service
      android:name="com.google.android.datatransport.runtime.backends.TransportBackendDiscovery"
      tools:node="remove" />
  </application>
</manifest>
`;

function writeReleaseManifest(config) {
  const outputDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/release');
  fs.mkdirSync(outputDirectory, { recursive: true });
  fs.writeFileSync(path.join(outputDirectory, 'AndroidManifest.xml'), RELEASE_MANIFEST);
  return config;
}

module.exports = function withOfflineRelease(config) {
  return withDangerousMod(config, ['android', writeReleaseManifest]);
};
