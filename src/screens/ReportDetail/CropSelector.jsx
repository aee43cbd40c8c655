import { useState } from 'react';
import Button from '../../components/Button.jsx';
import Card from '../../components/Card.jsx';
import Dialog from '../../components/Dialog.jsx';
import CropPicture from '../../components/illustrations/CropPicture.jsx';
import OptionRow from '../../components/OptionRow.jsx';
import { useReportStore } from '../../context/ReportsContext.jsx';
import { useTranslation } from '../../context/SettingsContext.jsx';
import { useToast } from '../../context/ToastContext.jsx';
import { getCrop } from '../../data/crops.js';

/** Chooses among the recommendations of a report that has several, and removes the chosen one. */
export default function CropSelector({ report, selected, onSelect }) {
  const { t, formatCrop, formatSize } = useTranslation();
  const store = useReportStore();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function removeSelected() {
    setIsConfirming(false);
    const recommendations = report.recommendations.filter((other) => other !== selected);
    store
      .saveReport({ ...report, recommendations }, null)
      .catch(() => showToast('error', t('result.saveFailed')));
  }

  return (
    <Card title={t('detail.crops')}>
      {report.recommendations.map((recommendation) => (
        <OptionRow
          key={recommendation.id}
          leading={
            <CropPicture speciesId={getCrop(recommendation.cropId).speciesId} size="small" />
          }
          title={formatCrop(recommendation.cropId)}
          subtitle={formatSize(recommendation)}
          isSelected={recommendation === selected}
          onPress={() => onSelect(recommendation.id)}
        />
      ))}
      <Button
        isCompact
        variant="dangerOutline"
        icon="remove-circle-outline"
        label={t('detail.removeCrop')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          isDestructive
          icon="remove-circle-outline"
          title={formatCrop(selected.cropId)}
          message={t('detail.removeCropMessage')}
          confirmLabel={t('detail.removeCrop')}
          onConfirm={removeSelected}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
