import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card.jsx';
import Screen from '../../components/frame/Screen.jsx';
import ScrollContent from '../../components/frame/ScrollContent.jsx';
import Notice from '../../components/Notice.jsx';
import QuickAction from '../../components/QuickAction.jsx';
import { borders, colors, tones } from '../../constants/theme.js';
import { useAdapters } from '../../context/AdaptersContext.js';
import { useDraftActions } from '../../context/DraftContext.jsx';
import { useTranslation } from '../../context/SettingsContext.jsx';
import { useImageUpload } from '../../hooks/useImageUpload.js';
import RecentReports from './RecentReports.jsx';
import ScanHero from './ScanHero.jsx';

export default function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { imagePicker } = useAdapters();
  const { startManualDraft } = useDraftActions();
  const { imageError, uploadImage, processImage } = useImageUpload();

  // A phone with little memory can close the app while its gallery is open.
  const onPendingImage = useEffectEvent((image) => image && processImage(image));
  useEffect(() => {
    imagePicker.getPendingImage().then((image) => onPendingImage(image));
  }, [imagePicker]);

  function openManualEntry() {
    startManualDraft();
    navigation.navigate('Review');
  }

  return (
    <Screen
      title={t('app.name')}
      promptClipIds={[imageError ? 'prompt_image_rejected' : 'prompt_home']}
    >
      <ScrollContent>
        <ScanHero onScan={() => navigation.navigate('Capture')} />
        {imageError && <Notice tone={tones.error} text={t(imageError)} />}
        <Card style={styles.actions}>
          <QuickAction
            icon="image"
            tone={tones.blue}
            label={t('home.upload')}
            onPress={uploadImage}
          />
          <View style={styles.divider} />
          <QuickAction
            icon="create"
            tone={tones.brown}
            label={t('home.manual')}
            onPress={openManualEntry}
          />
          <View style={styles.divider} />
          <QuickAction
            icon="time"
            tone={tones.success}
            label={t('history.title')}
            onPress={() => navigation.navigate('History')}
          />
        </Card>
        <RecentReports />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 0, paddingHorizontal: 0 },
  divider: { width: borders.thin, backgroundColor: colors.divider },
});
