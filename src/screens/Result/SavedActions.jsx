import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button.jsx';
import WrappingRow from '../../components/WrappingRow.jsx';
import { useTranslation } from '../../context/SettingsContext.jsx';

/** The footer of a saved result. */
export default function SavedActions({ isSharing, onShare }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function resetStackTo(routeName) {
    const [homeRoute] = navigation.getState().routes;
    navigation.reset({ index: 1, routes: [homeRoute, { name: routeName }] });
  }

  return (
    <>
      <WrappingRow>
        <Button
          isCompact
          variant="secondary"
          icon="share-social"
          label={t('share.short')}
          isBusy={isSharing}
          onPress={onShare}
        />
        <Button
          isCompact
          variant="secondary"
          icon="camera"
          label={t('result.nextCard')}
          onPress={() => resetStackTo('Capture')}
        />
      </WrappingRow>
      <Button icon="time" label={t('result.goToHistory')} onPress={() => resetStackTo('History')} />
    </>
  );
}
