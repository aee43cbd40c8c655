import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Field from '../../components/Field.jsx';
import Message from '../../components/Message.jsx';
import { colors, radii, spacing } from '../../constants/theme.js';
import { useTranslation } from '../../context/SettingsContext.jsx';
import { GUNTAS_PER_ACRE } from '../../domain/dose/area.js';
import { getAreaError, getAreaGuntas } from '../../domain/draft/cropForm.js';
import LandPicture from './LandPicture.jsx';

function AreaTotal({ areaGuntas }) {
  const { t, formatArea } = useTranslation();
  const total = t('count.guntas', { count: areaGuntas });
  return (
    <View style={styles.total}>
      <LandPicture areaGuntas={areaGuntas} />
      <AppText bold centered color={colors.hero}>
        {areaGuntas < GUNTAS_PER_ACRE ? total : `${formatArea(areaGuntas)} = ${total}`}
      </AppText>
    </View>
  );
}

export default function AreaFields({ form: { values, errors, setFieldValue } }) {
  const { t } = useTranslation();
  const isTotalInvalid = errors.area && !errors.acres && !errors.guntas;
  return (
    <>
      <View style={styles.fields}>
        {['acres', 'guntas'].map((name) => (
          <Field
            key={name}
            isNumeric
            label={t(`crop.${name}`)}
            value={values[name]}
            hasError={Boolean(errors[name] || isTotalInvalid)}
            onChangeText={(text) => setFieldValue(name, text)}
            style={styles.field}
          />
        ))}
      </View>
      {errors.area && <Message text={t(errors.area)} />}
      {getAreaError(values) === null && <AreaTotal areaGuntas={getAreaGuntas(values)} />}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
  total: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.primaryWash,
  },
});
