import { memo } from 'react';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import AppText from '../../components/AppText.jsx';
import Icon from '../../components/Icon.jsx';
import ReportCard from '../../components/report/ReportCard.jsx';
import Touchable from '../../components/Touchable.jsx';
import { colors, radii, spacing } from '../../constants/theme.js';
import { useTranslation } from '../../context/SettingsContext.jsx';

/** A report card that a swipe moves off a Delete button. A screen reader gets an action instead. */
export default memo(function SwipeableReport({ report, onDelete }) {
  const { t } = useTranslation();

  function renderDeleteButton(_progress, _translation, swipeable) {
    function requestDeletion() {
      swipeable.close();
      onDelete(report);
    }
    return (
      <Touchable
        label={t('delete.label', { plotName: report.plotName })}
        onPress={requestDeletion}
        style={styles.deleteButton}
      >
        <Icon name="trash-outline" color={colors.textOnDark} />
        <AppText bold size="small" color={colors.textOnDark}>
          {t('common.delete')}
        </AppText>
      </Touchable>
    );
  }

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      containerStyle={styles.container}
    >
      <ReportCard
        report={report}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' && onDelete(report)
        }
      />
    </ReanimatedSwipeable>
  );
});

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  deleteButton: {
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.danger,
  },
});
