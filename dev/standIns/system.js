import appConfig from '../../app.json';

export const system = {
  appVersion: appConfig.expo.version,
  hideSplash() {},
  setScreenAwake() {},
  openSettings: async () => alert('Allow the camera in this site’s settings, in the address bar.'),
};
