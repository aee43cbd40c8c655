import { createContext, useContext, useMemo, useState } from 'react';
import { TRANSLATIONS } from '../i18n/translations.js';
import { DEFAULT_SETTINGS, saveSettings } from '../services/settingsStorage.js';
import { useAdapters } from './AdaptersContext.js';
import { useToast } from './ToastContext.jsx';

const SettingsContext = createContext(null);

// A separate context, so that a voice setting does not render every text again.
const TranslationContext = createContext(null);

export function SettingsProvider({ initialSettings, children }) {
  const { storage } = useAdapters();
  const showToast = useToast();
  const [settings, setSettings] = useState(initialSettings);

  const value = useMemo(() => {
    function updateSettings(changes) {
      const nextSettings = { ...settings, ...changes };
      setSettings(nextSettings);
      saveSettings(storage, nextSettings).catch(() =>
        showToast('error', TRANSLATIONS[nextSettings.language].t('settings.saveFailed')),
      );
    }
    return { settings, updateSettings, resetSettings: () => setSettings(DEFAULT_SETTINGS) };
  }, [settings, showToast, storage]);

  return (
    <SettingsContext value={value}>
      <TranslationContext value={TRANSLATIONS[settings.language]}>{children}</TranslationContext>
    </SettingsContext>
  );
}

export function useSettings() {
  return useContext(SettingsContext);
}

/** Returns `t` and the formatters of the current language. */
export function useTranslation() {
  return useContext(TranslationContext);
}
