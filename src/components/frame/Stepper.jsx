import { Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { borders, colors, spacing } from '../../constants/theme.js';
import { useTranslation } from '../../context/SettingsContext.jsx';
import AppText from '../AppText.jsx';
import Disc from '../Disc.jsx';
import Icon from '../Icon.jsx';

const STEP_NUMBERS = [1, 2, 3];

export default memo(function Stepper({ currentStep }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="group"
      aria-label={t('step.progress', { step: currentStep, total: STEP_NUMBERS.length })}
      style={styles.stepper}
    >
      {STEP_NUMBERS.map((step) => (
        <Fragment key={step}>
          {step > 1 && <View style={styles.connector} />}
          <Disc size="badge" color={step <= currentStep ? colors.primary : colors.divider}>
            {step < currentStep ? (
              <Icon name="checkmark" size="small" color={colors.textOnDark} />
            ) : (
              <AppText
                bold
                size="caption"
                allowFontScaling={false}
                color={step === currentStep ? colors.textOnDark : colors.text}
              >
                {step}
              </AppText>
            )}
          </Disc>
          <AppText
            size="small"
            bold={step === currentStep}
            color={step === currentStep ? colors.text : colors.textSecondary}
          >
            {t(`step.${step}`)}
          </AppText>
        </Fragment>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: borders.thin,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  connector: {
    flex: 1,
    height: borders.thick,
    marginHorizontal: spacing.xs,
    backgroundColor: colors.divider,
  },
});
