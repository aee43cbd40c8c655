import { useDeferredValue } from 'react';
import AppText from '../../components/AppText.jsx';
import ReportCard from '../../components/report/ReportCard.jsx';
import { useReports } from '../../context/ReportsContext.jsx';
import { useTranslation } from '../../context/SettingsContext.jsx';
import StartHint from './StartHint.jsx';

const RECENT_REPORT_COUNT = 3;

export default function RecentReports() {
  const { t } = useTranslation();
  // Home is covered during a save, so its list must not delay the visible screen.
  const { status, reports } = useDeferredValue(useReports());

  if (reports.length === 0) return status === 'ready' && <StartHint />;
  return (
    <>
      <AppText bold role="heading">
        {t('home.recent')}
      </AppText>
      {reports.slice(0, RECENT_REPORT_COUNT).map((report) => (
        <ReportCard key={report.id} report={report} />
      ))}
    </>
  );
}
