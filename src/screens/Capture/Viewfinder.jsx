import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon.jsx';
import QuickAction from '../../components/QuickAction.jsx';
import Touchable from '../../components/Touchable.jsx';
import { colors, radii, spacing, tones, touchSizes } from '../../constants/theme.js';
import { useAdapters } from '../../context/AdaptersContext.js';
import { useTranslation } from '../../context/SettingsContext.jsx';
import { useExclusiveAction } from '../../hooks/useExclusiveAction.js';
import { withTimeout } from '../../services/withTimeout.js';
import CardFrame from './CardFrame.jsx';

/** A capture can stay pending for ever on Android. */
const CAPTURE_TIMEOUT_MS = 10_000;

export default function Viewfinder({ errorText, onCapture, onFailure, onUpload }) {
  const { t } = useTranslation();
  const { CameraPreview } = useAdapters().camera;
  const cameraRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const [takePhoto, isCapturing] = useExclusiveAction(() =>
    withTimeout(cameraRef.current.takePhoto(), CAPTURE_TIMEOUT_MS).then(onCapture, onFailure),
  );

  return (
    <View style={styles.fill}>
      <CameraPreview
        ref={cameraRef}
        isTorchOn={isTorchOn}
        onReady={() => setIsReady(true)}
        onError={onFailure}
        style={styles.fill}
      />
      <CardFrame errorText={errorText}>
        <View style={styles.controls}>
          <QuickAction
            icon="image"
            label={t('home.upload')}
            tone={tones.dark}
            labelColor={colors.textOnDark}
            onPress={onUpload}
          />
          <Touchable
            label={t('capture.shutter')}
            disabled={!isReady || isCapturing}
            onPress={takePhoto}
            style={styles.shutterRing}
          >
            <View style={styles.shutter}>
              <Icon name="camera" size="large" color={colors.header} />
            </View>
          </Touchable>
          <QuickAction
            role="switch"
            aria-checked={isTorchOn}
            icon="flashlight"
            label={t('capture.torch')}
            tone={isTorchOn ? tones.accent : tones.dark}
            labelColor={colors.textOnDark}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </CardFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: { flexDirection: 'row', alignItems: 'flex-start' },
  shutterRing: {
    width: touchSizes.shutter,
    height: touchSizes.shutter,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: spacing.xs,
    borderColor: colors.textOnDark,
  },
  shutter: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
