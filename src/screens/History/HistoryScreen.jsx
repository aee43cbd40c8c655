import { useDeferredValue, useMemo, useState } from 'react';
import Button from '../../components/Button.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import ListContent from '../../components/frame/ListContent.jsx';
import Screen from '../../components/frame/Screen.jsx';
import Notice from '../../components/Notice.jsx';
import DeleteReportDialog from '../../components/report/DeleteReportDialog.jsx';
import SearchField from '../../components/SearchField.jsx';
import { tones } from '../../constants/theme.js';
import { useReports } from '../../context/ReportsContext.jsx';
import { useTranslation } from '../../context/SettingsContext.jsx';
import { searchReports } from '../../domain/report/plots.js';
import ReportsPlaceholder from './ReportsPlaceholder.jsx';
import SwipeableReport from './SwipeableReport.jsx';

const EMPTY_PROMPTS = {
  loading: [],
  error: ['prompt_history_error'],
  ready: ['prompt_history_empty'],
};

export default function HistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const { status, reports, unreadableCount } = useReports();
  const [query, setQuery] = useState('');
  const [reportToDelete, setReportToDelete] = useState(null);
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(() => searchReports(reports, deferredQuery), [reports, deferredQuery]);
  const hasReports = reports.length > 0;

  const header = (
    <>
      {unreadableCount > 0 && (
        <Notice tone={tones.error} text={t('history.unreadable', { count: unreadableCount })} />
      )}
      {hasReports && (
        <>
          <SearchField label={t('history.search')} value={query} onChangeText={setQuery} />
          <Button
            isCompact
            variant="secondary"
            icon="trending-up"
            label={t('trends.title')}
            onPress={() => navigation.navigate('Trends')}
          />
        </>
      )}
    </>
  );

  return (
    <Screen
      title={t('history.title')}
      promptClipIds={hasReports ? ['prompt_history'] : EMPTY_PROMPTS[status]}
    >
      <ListContent
        data={matches}
        renderItem={({ item }) => <SwipeableReport report={item} onDelete={setReportToDelete} />}
        ListHeaderComponent={header}
        ListEmptyComponent={
          hasReports ? (
            <EmptyState
              icon="search"
              title={t('history.noMatch.title')}
              text={t('history.noMatch.text')}
            />
          ) : (
            <ReportsPlaceholder status={status} />
          )
        }
      />
      {reportToDelete && (
        <DeleteReportDialog report={reportToDelete} onClose={() => setReportToDelete(null)} />
      )}
    </Screen>
  );
}
