import Button from '../../components/Button.jsx';
import Card from '../../components/Card.jsx';
import Dialog from '../../components/Dialog.jsx';
import Notice from '../../components/Notice.jsx';
import { tones } from '../../constants/theme.js';
import { useTranslation } from '../../context/SettingsContext.jsx';
import ProgressBar from './ProgressBar.jsx';
import { useBackup } from './useBackup.js';

export default function BackupCard() {
  const { t } = useTranslation();
  const { progress, error, restorePlan, shareBackup, checkBackup, restoreBackup, cancelRestore } =
    useBackup();
  return (
    <Card title={t('backup.title')} subtitle={t('backup.hint')}>
      {error && <Notice tone={tones.error} text={t(error.key, error.values)} />}
      {progress ? (
        <ProgressBar label={t(progress.labelKey)} percent={progress.percent} />
      ) : (
        <>
          <Button
            variant="secondary"
            icon="share-outline"
            label={t('backup.share')}
            onPress={shareBackup}
          />
          <Button
            variant="secondary"
            icon="download-outline"
            label={t('backup.restore')}
            onPress={checkBackup}
          />
        </>
      )}
      {restorePlan && (
        <Dialog
          icon="download-outline"
          title={t('backup.confirm.title')}
          message={t('backup.confirm.message', restorePlan)}
          confirmLabel={t('backup.confirm.action')}
          onConfirm={restoreBackup}
          onCancel={cancelRestore}
        />
      )}
    </Card>
  );
}
