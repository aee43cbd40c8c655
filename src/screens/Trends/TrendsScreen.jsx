import { useMemo } from 'react';
import Caption from '../../components/Caption.jsx';
import Deferred from '../../components/Deferred.jsx';
import Screen from '../../components/frame/Screen.jsx';
import ScrollContent from '../../components/frame/ScrollContent.jsx';
import ScanInvitation from '../../components/report/ScanInvitation.jsx';
import { useReports } from '../../context/ReportsContext.jsx';
import { useTranslation } from '../../context/SettingsContext.jsx';
import { NUTRIENT_IDS } from '../../data/soilParameters.js';
import { groupByPlot } from '../../domain/report/plots.js';
import { getLatestTests } from '../../domain/report/trend.js';
import PlotSelector from './PlotSelector.jsx';
import TrendCard from './TrendCard.jsx';

const hasTrend = (plot) => plot?.reports.length >= 2;

export default function TrendsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { reports } = useReports();
  const plots = useMemo(() => groupByPlot(reports), [reports]);
  const plot =
    plots.find(({ key }) => key === route.params?.plotKey) ?? plots.find(hasTrend) ?? plots[0];
  const tests = useMemo(() => getLatestTests(plot?.reports ?? []), [plot]);

  return (
    <Screen
      title={t('trends.title')}
      promptClipIds={[hasTrend(plot) ? 'prompt_trends' : 'prompt_trends_empty']}
    >
      <ScrollContent>
        {plot && (
          <PlotSelector
            plots={plots}
            selectedPlot={plot}
            onSelect={(plotKey) => navigation.setParams({ plotKey })}
          />
        )}
        {hasTrend(plot) ? (
          <Deferred>
            {tests.length < plot.reports.length && (
              <Caption centered>{t('trends.latestOnly', { count: tests.length })}</Caption>
            )}
            {NUTRIENT_IDS.map((id) => (
              <TrendCard key={id} nutrientId={id} tests={tests} />
            ))}
            <Caption centered size="caption">
              {t('trends.legend')}
            </Caption>
          </Deferred>
        ) : (
          <ScanInvitation title={t('trends.needMore')} text={t('trends.needMoreHint')} />
        )}
      </ScrollContent>
    </Screen>
  );
}
