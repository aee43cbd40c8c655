import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Notice from '../../components/Notice.jsx';
import { colors, pictureSizes, spacing, tones } from '../../constants/theme.js';
import { useTranslation } from '../../context/SettingsContext.jsx';

const CARD_ASPECT_RATIO = 1.41;
const CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'];

/** Dims the live view around a card-shaped opening. `children` go below the opening. */
export default function CardFrame({ errorText, children }) {
  const { t } = useTranslation();
  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={[styles.shade, styles.top]}>
        {errorText ? (
          <Notice tone={tones.error} text={errorText} />
        ) : (
          <>
            <AppText bold centered size="title" color={colors.textOnDark}>
              {t('capture.instruction')}
            </AppText>
            <AppText centered color={colors.textOnDark}>
              {t('capture.hint')}
            </AppText>
          </>
        )}
      </View>
      <View style={styles.middle}>
        <View style={[styles.shade, styles.side]} />
        <View style={styles.opening}>
          {CORNERS.map((corner) => (
            <View key={corner} style={[styles.corner, styles[corner]]} />
          ))}
        </View>
        <View style={[styles.shade, styles.side]} />
      </View>
      <View style={[styles.shade, styles.bottom]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  shade: { backgroundColor: colors.backdrop },
  top: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
  middle: { flexDirection: 'row' },
  side: { width: spacing.lg },
  bottom: { flexGrow: 1, justifyContent: 'flex-end', paddingVertical: spacing.lg },
  opening: { flex: 1, aspectRatio: CARD_ASPECT_RATIO },
  corner: {
    position: 'absolute',
    width: pictureSizes.small,
    height: pictureSizes.small,
    borderTopWidth: spacing.xs,
    borderLeftWidth: spacing.xs,
    borderColor: colors.accent,
  },
  topLeft: { top: 0, left: 0 },
  topRight: { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  bottomRight: { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  bottomLeft: { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
});
