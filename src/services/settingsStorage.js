import { boolean, number, object, string } from 'yup';

const SETTINGS_KEY = 'settings';

export const VOICE_RATES = [0.8, 1, 1.2];

export const DEFAULT_SETTINGS = { language: 'kn', voiceOn: true, voiceRate: 1, onboarded: false };

const settingsSchema = object({
  language: string().oneOf(['kn', 'en']).required(),
  voiceOn: boolean().required(),
  voiceRate: number().oneOf(VOICE_RATES).required(),
  onboarded: boolean().required(),
});

/** Missing or unreadable settings give the defaults, so the first-run screen asks again. */
export async function loadSettings(storage) {
  try {
    return settingsSchema.validateSync(JSON.parse(await storage.getItem(SETTINGS_KEY)));
  } catch {
    return DEFAULT_SETTINGS;
  }
}

export function saveSettings(storage, settings) {
  return storage.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
