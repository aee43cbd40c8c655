import { useState } from 'react';
import Button from '../../components/Button.jsx';
import Dialog from '../../components/Dialog.jsx';
import { useAdapters } from '../../context/AdaptersContext.js';
import { useReportStore } from '../../context/ReportsContext.jsx';
import { useSettings, useTranslation } from '../../context/SettingsContext.jsx';
import { useToast } from '../../context/ToastContext.jsx';
import { useExclusiveAction } from '../../hooks/useExclusiveAction.js';

export default function DeleteAllButton() {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const { resetSettings } = useSettings();
  const store = useReportStore();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  const [deleteAllData, isDeleting] = useExclusiveAction(async () => {
    setIsConfirming(false);
    try {
      sharing.deleteLastCapture();
      await store.deleteAllData();
      resetSettings();
    } catch {
      showToast('error', t('deleteAll.failed'));
    }
  });

  return (
    <>
      <Button
        variant="dangerOutline"
        icon="trash-outline"
        label={t('deleteAll.label')}
        isBusy={isDeleting}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          isDestructive
          icon="trash-outline"
          title={t('deleteAll.title')}
          message={t('deleteAll.message')}
          confirmLabel={t('deleteAll.confirm')}
          onConfirm={deleteAllData}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
