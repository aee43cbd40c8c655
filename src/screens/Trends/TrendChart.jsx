import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import { colors, fontSizes, LINE_HEIGHT_RATIO, spacing } from '../../constants/theme.js';
import { useTranslation } from '../../context/SettingsContext.jsx';
import { formatSoilValue } from '../../domain/soil/formatSoilValue.js';
import BandAxis from './BandAxis.jsx';
import ChartDrawing from './ChartDrawing.jsx';
import { CHART_HEIGHT, getLabelTop, layOutLabels, layOutMarks } from './chartLayout.js';

/** The plot width on a 360 dp screen, used until the first layout. */
const INITIAL_WIDTH = 238;
const LABEL_HEIGHT = fontSizes.caption * LINE_HEIGHT_RATIO;
const CHARACTER_WIDTH = fontSizes.caption * 0.54;

function createLabel(mark, text, top) {
  const width = text.length * CHARACTER_WIDTH + spacing.sm;
  return { id: mark.id, x: mark.x, text, top, width, height: LABEL_HEIGHT };
}

// Labels are native text, because SVG text does not shape Kannada conjuncts.
function ChartLabel({ label: { text, left, top, width }, ...textProps }) {
  return (
    <View style={[styles.label, { left, top, minWidth: width }]}>
      <AppText centered size="caption" allowFontScaling={false} numberOfLines={1} {...textProps}>
        {text}
      </AppText>
    </View>
  );
}

export default function TrendChart({ nutrientId, points }) {
  const { t, formatDate, formatMonthYear } = useTranslation();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const marks = layOutMarks(nutrientId, points, width);

  const formatRating = (mark) => t(`status.${mark.rating}`);
  const valueLabels = marks.map((mark) =>
    createLabel(mark, formatSoilValue(mark) ?? formatRating(mark), getLabelTop(mark, LABEL_HEIGHT)),
  );
  const dateLabels = marks.map((mark) =>
    createLabel(mark, formatMonthYear(mark.time), CHART_HEIGHT + spacing.xs),
  );
  const descriptions = marks.map((mark) =>
    [formatDate(mark.time), formatSoilValue(mark), formatRating(mark)].filter(Boolean).join(', '),
  );

  return (
    <View
      accessible
      role="img"
      testID="trend-chart"
      aria-label={`${t(`parameter.${nutrientId}`)}: ${descriptions.join('; ')}`}
      style={styles.chart}
    >
      <BandAxis nutrientId={nutrientId} />
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.plot}>
        <ChartDrawing marks={marks} width={width} />
        {layOutLabels(valueLabels, width, marks).map((label) => (
          <ChartLabel key={label.id} bold label={label} />
        ))}
        {layOutLabels(dateLabels, width).map((label) => (
          <ChartLabel key={label.id} color={colors.textSecondary} label={label} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', height: CHART_HEIGHT + spacing.xs + LABEL_HEIGHT },
  plot: { flex: 1 },
  label: { position: 'absolute', borderRadius: spacing.sm, backgroundColor: colors.surface },
});
