import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Card from '../../components/Card.jsx';
import Disc from '../../components/Disc.jsx';
import Icon from '../../components/Icon.jsx';
import Touchable from '../../components/Touchable.jsx';
import { colors } from '../../constants/theme.js';

export default function LanguageButton({ translation: { t }, onPress }) {
  return (
    <Touchable label={t('language.name')} onPress={onPress}>
      <Card style={styles.row}>
        <Disc>
          <AppText bold size="figure" allowFontScaling={false} color={colors.hero}>
            {t('language.letter')}
          </AppText>
        </Disc>
        <AppText bold size="figure" style={styles.name}>
          {t('language.name')}
        </AppText>
        <Icon name="arrow-forward-circle" size="large" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
});
