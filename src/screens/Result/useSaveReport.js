import { useDraftActions } from '../../context/DraftContext.jsx';
import { useReportStore } from '../../context/ReportsContext.jsx';
import { useTranslation } from '../../context/SettingsContext.jsx';
import { useToast } from '../../context/ToastContext.jsx';
import { useExclusiveAction } from '../../hooks/useExclusiveAction.js';
import { usePlayback } from '../../hooks/usePlayback.js';

/** Returns `[saveReport, isSaving]`. Each outcome ends in a toast, and a failure keeps the draft. */
export function useSaveReport(draft, report) {
  const { t } = useTranslation();
  const store = useReportStore();
  const showToast = useToast();
  const { markSaved } = useDraftActions();
  const { playGuidance } = usePlayback();

  return useExclusiveAction(async () => {
    try {
      const savedReport = await store.saveReport(report, draft.temporaryImageUri);
      markSaved(draft, savedReport);
      if (draft.temporaryImageUri && !savedReport.imageUri)
        showToast('error', t('result.savedWithoutPhoto'));
      else showToast('success', t('result.saved'));
    } catch {
      showToast('error', t('result.saveFailed'));
      playGuidance(['prompt_storage_full']);
    }
  });
}
