import Button from '../../components/Button.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import Screen from '../../components/frame/Screen.jsx';
import ScrollContent from '../../components/frame/ScrollContent.jsx';
import Notice from '../../components/Notice.jsx';
import { tones } from '../../constants/theme.js';
import { useTranslation } from '../../context/SettingsContext.jsx';

const REASONS = {
  undetermined: { icon: 'camera-outline', actionIcon: 'camera', clipId: 'prompt_camera_request' },
  denied: { icon: 'lock-closed-outline', actionIcon: 'settings', clipId: 'prompt_camera_denied' },
  failed: { icon: 'warning-outline', actionIcon: 'refresh', clipId: 'prompt_camera_failed' },
};

/** Explains `reason`, a key of `REASONS`, and offers its remedy and an upload. */
export default function CameraUnavailable({ reason, imageError, onAction, onUpload }) {
  const { t } = useTranslation();
  const { icon, actionIcon, clipId } = REASONS[reason];
  return (
    <Screen
      title={t('capture.title')}
      promptClipIds={[imageError ? 'prompt_image_rejected' : clipId]}
    >
      <ScrollContent>
        {imageError && <Notice tone={tones.error} text={t(imageError)} />}
        <EmptyState
          icon={icon}
          title={t(`capture.${reason}.title`)}
          text={t(`capture.${reason}.text`)}
        >
          <Button icon={actionIcon} label={t(`capture.${reason}.action`)} onPress={onAction} />
          <Button variant="secondary" icon="image" label={t('home.upload')} onPress={onUpload} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
