import { useNavigation } from '@react-navigation/native';
import { colors, pictureSizes } from '../../constants/theme.js';
import { useTranslation } from '../../context/SettingsContext.jsx';
import Button from '../Button.jsx';
import EmptyState from '../EmptyState.jsx';
import SoilCardPicture from '../illustrations/SoilCardPicture.jsx';

/** The empty state of a screen that needs more reports. */
export default function ScanInvitation({ title, text }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      picture={<SoilCardPicture width={pictureSizes.feature} cornerColor={colors.primary} />}
      title={title}
      text={text}
    >
      <Button icon="camera" label={t('home.scan')} onPress={() => navigation.navigate('Capture')} />
    </EmptyState>
  );
}
