import { memo } from 'react';
import Card from '../../components/Card.jsx';
import StatusRow from '../../components/report/StatusRow.jsx';
import { useTranslation } from '../../context/SettingsContext.jsx';
import { getLast } from '../../domain/collections.js';
import { getMeasuredChange, getTrendPoints } from '../../domain/report/trend.js';
import TrendChart from './TrendChart.jsx';

/** Describes the change as an amount between two measurements, else by the earlier rating. */
function formatChange({ t, formatMonthYear, formatSoilAmount }, nutrientId, ratedPoints) {
  if (ratedPoints.length < 2) return t('trends.needMore');
  const [first] = ratedPoints;
  const date = formatMonthYear(first.time);
  const change = getMeasuredChange(ratedPoints);
  if (change === null) return t('trends.was', { rating: t(`status.${first.rating}`), date });
  if (change === 0) return t('trends.same', { date });
  const amount = formatSoilAmount(nutrientId, Math.abs(change));
  return t(change > 0 ? 'trends.up' : 'trends.down', { amount, date });
}

export default memo(function TrendCard({ nutrientId, tests }) {
  const translation = useTranslation();
  const points = getTrendPoints(tests, nutrientId);
  const ratedPoints = points.filter((point) => point.rating !== null);
  const latestRating = getLast(ratedPoints)?.rating ?? 'none';
  return (
    <Card>
      <StatusRow
        parameterId={nutrientId}
        status={latestRating}
        detail={formatChange(translation, nutrientId, ratedPoints)}
      />
      {ratedPoints.length > 0 && <TrendChart nutrientId={nutrientId} points={points} />}
    </Card>
  );
});
