import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, pictureSizes, spacing } from '../../constants/theme.js';
import { useTranslation } from '../../context/SettingsContext.jsx';
import AppText from '../AppText.jsx';
import IconButton from '../IconButton.jsx';
import Logo from '../illustrations/Logo.jsx';
import SpeakerButton from './SpeakerButton.jsx';

export default function Header({ title, promptClipIds }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const routeName = useRoute().name;
  const insets = useSafeAreaInsets();

  return (
    <View testID="header" style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      {routeName === 'Home' ? (
        <View style={styles.logo}>
          <Logo size={pictureSizes.small} />
        </View>
      ) : (
        <IconButton
          icon="arrow-back"
          label={t('common.back')}
          color={colors.textOnDark}
          onPress={navigation.goBack}
        />
      )}
      <AppText
        bold
        size="title"
        role="heading"
        allowFontScaling={false}
        color={colors.accent}
        style={styles.title}
      >
        {title}
      </AppText>
      <SpeakerButton promptClipIds={promptClipIds} />
      {routeName !== 'Settings' && (
        <IconButton
          icon="settings-outline"
          label={t('settings.title')}
          color={colors.textOnDark}
          onPress={() => navigation.navigate('Settings')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    backgroundColor: colors.header,
  },
  logo: { paddingLeft: spacing.md, paddingRight: spacing.sm },
  title: { flex: 1 },
});
