import { useAdapters } from '../context/AdaptersContext.js';
import { useTranslation } from '../context/SettingsContext.jsx';
import { useToast } from '../context/ToastContext.jsx';
import { useVoicePlayer } from '../context/VoiceContext.jsx';

/**
 * Returns `shareFile(createFile, mimeType)`, where `createFile` resolves a URI. There is no success
 * message, because the system reports sending and cancelling alike.
 */
export function useShareSheet() {
  const { sharing } = useAdapters();
  const { t } = useTranslation();
  const showToast = useToast();
  const player = useVoicePlayer();

  return async function shareFile(createFile, mimeType) {
    player.stopAll();
    try {
      if (await sharing.isAvailable()) await sharing.shareFile(await createFile(), mimeType);
      else showToast('error', t('share.unavailable'));
    } catch {
      showToast('error', t('share.failed'));
    }
  };
}
