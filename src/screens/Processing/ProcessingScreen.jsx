import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Screen from '../../components/frame/Screen.jsx';
import { colors, radii, spacing } from '../../constants/theme.js';
import { useAdapters } from '../../context/AdaptersContext.js';
import { useDraft, useDraftActions } from '../../context/DraftContext.jsx';
import { useTranslation } from '../../context/SettingsContext.jsx';
import { useToast } from '../../context/ToastContext.jsx';
import { getScanStatus } from '../../domain/draft/getScanStatus.js';
import { useTemporaryFileCleanup } from '../../hooks/useTemporaryFileCleanup.js';
import { scanCard } from '../../services/scanCard.js';
import ScanLine from './ScanLine.jsx';

export default function ProcessingScreen({ navigation, route }) {
  const { uri, source } = route.params;
  const { t } = useTranslation();
  const adapters = useAdapters();
  const draft = useDraft();
  const { startScanDraft } = useDraftActions();
  const showToast = useToast();
  const isFocused = useIsFocused();
  const [scan, setScan] = useState(null);
  useTemporaryFileCleanup(uri);

  useEffect(() => {
    const controller = new AbortController();
    scanCard(uri, adapters, controller.signal).then(setScan);
    return () => controller.abort();
  }, [adapters, uri]);

  const openNextScreen = useEffectEvent(() => {
    const { routes, index } = navigation.getState();
    if (scan.outcome === 'undecodable' && source === 'gallery') {
      navigation.popTo(routes[index - 1].name, { imageError: 'upload.undecodable' });
      return;
    }
    // On a retake, Review is still in the stack.
    const reviewRoute = routes.find(({ name }) => name === 'Review');
    const isWorseRetake =
      reviewRoute && scan.outcome !== 'read' && getScanStatus(draft) !== 'unread';
    if (isWorseRetake) {
      if (scan.imageUri) adapters.files.deleteTemporaryFile(scan.imageUri);
      showToast('error', t('review.retakeUnread'));
    } else {
      startScanDraft({ ...scan, source }, reviewRoute && draft);
    }
    navigation.reset({ index: 1, routes: [routes[0], reviewRoute ?? { name: 'Review' }] });
  });

  // A scan that ends while Settings is open waits for the return.
  useEffect(() => {
    if (scan && isFocused) openNextScreen();
  }, [scan, isFocused]);

  return (
    <Screen isDark title={t('capture.title')} promptClipIds={['prompt_processing']}>
      <View style={styles.photoArea}>
        <Image
          alt={t('photo.label')}
          source={{ uri }}
          resizeMode="contain"
          resizeMethod="resize"
          style={styles.photo}
        />
        <ScanLine />
      </View>
      <View accessible aria-live="polite" style={styles.status}>
        <ActivityIndicator aria-hidden size="large" color={colors.accent} />
        <AppText bold centered size="title" color={colors.textOnDark} style={styles.statusText}>
          {t('processing.reading')}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  photoArea: { flex: 1, margin: spacing.lg },
  photo: { flex: 1 },
  status: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.xxl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.hero,
    backgroundColor: colors.hero,
  },
  statusText: { flexShrink: 1 },
});
