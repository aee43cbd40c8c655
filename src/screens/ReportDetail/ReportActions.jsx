import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Button from '../../components/Button.jsx';
import DeleteReportDialog from '../../components/report/DeleteReportDialog.jsx';
import WrappingRow from '../../components/WrappingRow.jsx';
import { useDraftActions } from '../../context/DraftContext.jsx';
import { useTranslation } from '../../context/SettingsContext.jsx';
import { getPlotKey } from '../../domain/report/plots.js';

export default function ReportActions({ report, recommendation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { startReportDraft } = useDraftActions();
  const [isDeleting, setIsDeleting] = useState(false);

  function editReport() {
    startReportDraft(report, recommendation.id);
    navigation.navigate('Review');
  }

  function addCrop() {
    startReportDraft(report);
    navigation.navigate('CropArea', { isFirstStep: true });
  }

  const openTrends = () => navigation.navigate('Trends', { plotKey: getPlotKey(report) });

  return (
    <>
      <WrappingRow minCellWidth="48%">
        <Button
          isCompact
          variant="secondary"
          icon="add-circle-outline"
          label={t('detail.anotherCrop')}
          onPress={addCrop}
        />
        <Button
          isCompact
          variant="secondary"
          icon="trending-up"
          label={t('detail.trends')}
          onPress={openTrends}
        />

        <Button
          isCompact
          variant="secondary"
          icon="create-outline"
          label={t('detail.edit')}
          onPress={editReport}
        />
        <Button
          isCompact
          variant="dangerOutline"
          icon="trash-outline"
          label={t('common.delete')}
          onPress={() => setIsDeleting(true)}
        />
      </WrappingRow>
      {isDeleting && <DeleteReportDialog report={report} onClose={() => setIsDeleting(false)} />}
    </>
  );
}
