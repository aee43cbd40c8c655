import { View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import Caption from '../../components/Caption.jsx';
import Notice from '../../components/Notice.jsx';
import CardPhoto from '../../components/photo/CardPhoto.jsx';
import { tones } from '../../constants/theme.js';
import { useAdapters } from '../../context/AdaptersContext.js';
import { useTranslation } from '../../context/SettingsContext.jsx';

const NOTICE_TONES = { unread: tones.error, incomplete: tones.uncertain };

/** The card photo or the typing instruction, and a notice when the scan missed values. */
export default function ReviewIntro({ draft, scanStatus, onRetake }) {
  const { t } = useTranslation();
  const { files } = useAdapters();
  const storedImageName = draft.savedReport?.imageUri;
  const imageUri =
    draft.temporaryImageUri ?? (storedImageName && files.getImageUri(storedImageName));
  const noticeTone = NOTICE_TONES[scanStatus];

  return (
    <>
      {noticeTone && (
        <Notice tone={noticeTone} title={t(`review.${scanStatus}`)} text={t('review.retakeHint')}>
          <Button
            isCompact
            variant="secondary"
            icon="camera"
            label={t('review.retake')}
            onPress={onRetake}
          />
        </Notice>
      )}
      {imageUri ? (
        <CardPhoto uri={imageUri} title={t('review.match')} />
      ) : (
        <View>
          <AppText bold>{t('review.manualTitle')}</AppText>
          <Caption>{t('review.manualHint')}</Caption>
        </View>
      )}
    </>
  );
}
