import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme.js';
import { useReportStore } from '../../context/ReportsContext.jsx';
import { useTranslation } from '../../context/SettingsContext.jsx';
import Button from '../../components/Button.jsx';
import Caption from '../../components/Caption.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import ScanInvitation from '../../components/report/ScanInvitation.jsx';

/** Stands in for the list while it has no report, according to the store's `status`. */
export default function ReportsPlaceholder({ status }) {
  const { t } = useTranslation();
  const { loadReports } = useReportStore();

  if (status === 'loading') {
    return (
      <View style={styles.loading}>
        <ActivityIndicator aria-hidden size="large" color={colors.primary} />
        <Caption centered size="body">
          {t('history.loading')}
        </Caption>
      </View>
    );
  }
  if (status === 'error') {
    return (
      <EmptyState
        icon="warning-outline"
        title={t('history.error.title')}
        text={t('history.error.text')}
      >
        <Button icon="refresh" label={t('common.retry')} onPress={loadReports} />
      </EmptyState>
    );
  }
  return <ScanInvitation title={t('history.empty.title')} text={t('history.empty.text')} />;
}

const styles = StyleSheet.create({
  loading: { flex: 1, justifyContent: 'center', gap: spacing.md },
});
