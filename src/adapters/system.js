import Constants from 'expo-constants';
import { openSettings } from 'expo-linking';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';

export const system = {
  appVersion: Constants.expoConfig.version,
  openSettings,
  keepSplashVisible: preventAutoHideAsync,
  hideSplash: hide,
};
