import { useReportStore } from '../../context/ReportsContext.jsx';
import { useTranslation } from '../../context/SettingsContext.jsx';
import { useToast } from '../../context/ToastContext.jsx';
import Dialog from '../Dialog.jsx';

/** Asks, then deletes `report` with its image. `onClose` is called for either answer. */
export default function DeleteReportDialog({ report, onClose }) {
  const { t } = useTranslation();
  const store = useReportStore();
  const showToast = useToast();

  async function deleteReport() {
    onClose();
    try {
      await store.deleteReport(report.id);
      showToast('success', t('delete.done'));
    } catch {
      showToast('error', t('delete.failed'));
    }
  }

  return (
    <Dialog
      isDestructive
      icon="trash-outline"
      title={t('delete.title')}
      message={t('delete.message', { plotName: report.plotName })}
      confirmLabel={t('common.delete')}
      onConfirm={deleteReport}
      onCancel={onClose}
    />
  );
}
