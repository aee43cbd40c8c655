import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme.js';
import { useTranslation } from '../../context/SettingsContext.jsx';
import AppText from '../AppText.jsx';
import Caption from '../Caption.jsx';
import Icon from '../Icon.jsx';
import { STATUS_STYLES } from './statusStyles.js';

/** A parameter's name over `detail`, beside a badge for `status`: a key of `STATUS_STYLES`. */
export default function StatusRow({ parameterId, detail, status }) {
  const { t } = useTranslation();
  const { tone, icon } = STATUS_STYLES[status];
  return (
    <View accessible>
      <View style={styles.heading}>
        <AppText bold style={styles.name}>
          {t(`parameter.${parameterId}`)}
        </AppText>
        <View style={[styles.badge, { backgroundColor: tone.fill }]}>
          <Icon name={icon} size="small" color={tone.text} />
          <AppText bold size="small" color={tone.text}>
            {t(`status.${status}`)}
          </AppText>
        </View>
      </View>
      {detail && <Caption>{detail}</Caption>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexGrow: 1 },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
