import { AnekKannada_500Medium } from '@expo-google-fonts/anek-kannada/500Medium';
import { AnekKannada_700Bold } from '@expo-google-fonts/anek-kannada/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { fonts } from './constants/theme.js';
import { AdaptersContext } from './context/AdaptersContext.js';
import { ReportsProvider } from './context/ReportsContext.jsx';
import { SettingsProvider } from './context/SettingsContext.jsx';
import { ToastProvider } from './context/ToastContext.jsx';
import { VoiceProvider } from './context/VoiceContext.jsx';
import ErrorBoundary from './navigation/ErrorBoundary.jsx';
import RootNavigator from './navigation/RootNavigator.jsx';
import { loadSettings } from './services/settingsStorage.js';

const FONT_FILES = {
  [fonts.regular]: AnekKannada_500Medium,
  [fonts.bold]: AnekKannada_700Bold,
  ...Ionicons.font,
};

export default function App({ adapters }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [initialSettings, setInitialSettings] = useState(null);
  // After a font error, the system font still shows every text.
  const isReady = initialSettings !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    loadSettings(adapters.storage).then(setInitialSettings);
  }, [adapters]);

  useEffect(() => {
    if (isReady) adapters.system.hideSplash();
  }, [adapters, isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AdaptersContext value={adapters}>
          <ToastProvider>
            <SettingsProvider initialSettings={initialSettings}>
              <VoiceProvider>
                <ReportsProvider>
                  <ErrorBoundary>
                    <RootNavigator />
                  </ErrorBoundary>
                </ReportsProvider>
              </VoiceProvider>
            </SettingsProvider>
          </ToastProvider>
        </AdaptersContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
