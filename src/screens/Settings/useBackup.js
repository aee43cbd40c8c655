import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAdapters } from '../../context/AdaptersContext.js';
import { useReportStore } from '../../context/ReportsContext.jsx';
import { useTranslation } from '../../context/SettingsContext.jsx';
import { useToast } from '../../context/ToastContext.jsx';
import { useExclusiveAction } from '../../hooks/useExclusiveAction.js';
import { useShareSheet } from '../../hooks/useShareSheet.js';
import { BackupError, createBackup, readBackup } from '../../services/backup.js';

/**
 * Runs backup and restore, one step at a time. `progress` is `{ labelKey, percent }` during a step,
 * `error` is `{ key, values }` after a failed one, and `restorePlan` awaits the user's confirmation.
 */
export function useBackup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { files } = useAdapters();
  const store = useReportStore();
  const showToast = useToast();
  const shareFile = useShareSheet();
  const [stepName, setStepName] = useState(null);
  const [percent, setPercent] = useState(0);
  const [error, setError] = useState(null);
  const [restorePlan, setRestorePlan] = useState(null);

  const showProgress = (fraction) => setPercent(Math.round(fraction * 100));

  const [runStep, isRunning] = useExclusiveAction(async (name, step) => {
    setStepName(name);
    setPercent(0);
    setError(null);
    try {
      await step();
    } catch (cause) {
      const key =
        cause instanceof BackupError ? `backup.refused.${cause.reason}` : `backup.${name}.failed`;
      const values = { number: cause.reportNumber };
      if (navigation.isFocused()) setError({ key, values });
      else showToast('error', t(key, values));
    }
  });

  async function shareBackup() {
    await store.waitUntilLoaded();
    const { reports, unreadableCount } = store.getState();
    if (reports.length === 0) {
      setError({ key: 'backup.empty' });
      return;
    }
    if (unreadableCount > 0)
      setError({ key: 'backup.omitted', values: { count: unreadableCount } });
    const { fileName, text } = await createBackup(reports, showProgress);
    await shareFile(() => files.writeExport(fileName, text), 'application/json');
  }

  async function checkBackup() {
    const file = await files.pickFile();
    if (!file) return;
    const plan = await store.planMerge(await readBackup(file, showProgress));
    if (plan.reports.length > 0) setRestorePlan(plan);
    else showToast('success', t('backup.nothingNew'));
  }

  async function restoreBackup() {
    setRestorePlan(null);
    await store.mergeReports(restorePlan.reports, showProgress);
    showToast('success', t('backup.restored', { count: restorePlan.reports.length }));
  }

  return {
    progress: isRunning ? { labelKey: `backup.${stepName}.progress`, percent } : null,
    error,
    restorePlan,
    shareBackup: () => runStep('share', shareBackup),
    checkBackup: () => runStep('check', checkBackup),
    restoreBackup: () => runStep('restore', restoreBackup),
    cancelRestore: () => setRestorePlan(null),
  };
}
