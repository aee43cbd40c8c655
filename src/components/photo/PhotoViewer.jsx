import { StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing, tones } from '../../constants/theme.js';
import { useTranslation } from '../../context/SettingsContext.jsx';
import Button from '../Button.jsx';
import IconButton from '../IconButton.jsx';
import Overlay from '../Overlay.jsx';
import { usePhotoZoom } from './usePhotoZoom.js';

const ZOOM_STEP = 2;

export default function PhotoViewer({ uri, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { gesture, zoomStyle, onLayout, multiplyScale } = usePhotoZoom();
  const zoomColors = { color: tones.dark.text, fill: tones.dark.fill };

  // A modal is a separate native window on Android, so it needs its own gesture root.
  return (
    <Overlay onClose={onClose}>
      <GestureHandlerRootView
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <GestureDetector gesture={gesture}>
          <View collapsable={false} onLayout={onLayout} style={styles.viewport}>
            <Animated.Image
              alt={t('photo.label')}
              source={{ uri }}
              resizeMode="contain"
              style={[styles.grow, zoomStyle]}
            />
          </View>
        </GestureDetector>
        <View style={styles.controls}>
          <IconButton
            icon="remove"
            label={t('photo.zoomOut')}
            onPress={() => multiplyScale(1 / ZOOM_STEP)}
            {...zoomColors}
          />
          <IconButton
            icon="add"
            label={t('photo.zoomIn')}
            onPress={() => multiplyScale(ZOOM_STEP)}
            {...zoomColors}
          />
          <Button
            icon="close"
            label={t('common.close')}
            variant="accent"
            onPress={onClose}
            style={styles.grow}
          />
        </View>
      </GestureHandlerRootView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.cameraBackground },
  viewport: { flex: 1, overflow: 'hidden' },
  grow: { flex: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
});
