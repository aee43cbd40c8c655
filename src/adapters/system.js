import Constants from 'expo-constants';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';

export const system = {
  appVersion: Constants.expoConfig.version,
  openSettings,
  keepSplashVisible: preventAutoHideAsync,
  hideSplash: hide,

  /** Android rejects both calls when the activity is gone, and there is then no screen to keep on. */
  setScreenAwake(isAwake) {
    const request = isAwake ? activateKeepAwakeAsync() : deactivateKeepAwake();
    request.catch(() => {});
  },
};
