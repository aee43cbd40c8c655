import { useMemo } from 'react';
import Chip from '../../components/Chip.jsx';
import WrappingRow from '../../components/WrappingRow.jsx';
import { useReports } from '../../context/ReportsContext.jsx';
import { getPlotKey, groupByPlot } from '../../domain/report/plots.js';

const RECENT_REPORT_COUNT = 50;
const MAX_PLOT_COUNT = 4;

/** Fills in the plot and farmer of an earlier report, so that Trends finds both tests. */
export default function RecentPlots({ form: { values, setValues } }) {
  const { reports } = useReports();
  const plots = useMemo(
    () => groupByPlot(reports.slice(0, RECENT_REPORT_COUNT)).slice(0, MAX_PLOT_COUNT),
    [reports],
  );

  if (plots.length === 0) return null;
  return (
    <WrappingRow role="radiogroup">
      {plots.map(({ key, plotName, farmerName }) => (
        <Chip
          key={key}
          icon="location"
          label={farmerName ? `${plotName} · ${farmerName}` : plotName}
          isSelected={key === getPlotKey(values)}
          onPress={() => setValues({ ...values, plotName, farmerName: farmerName ?? '' })}
        />
      ))}
    </WrappingRow>
  );
}
