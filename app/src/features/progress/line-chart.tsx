import { addLocalMonths, type LocalDate } from '@workout/core/model/local-date';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card';
import { Drawing } from '../../ui/graphics';
import { useLocale } from '../../ui/locale';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { GRID_PATH, PLOT_SIZE, plotPoints, type ChartPoint } from './plot';

const PERIODS = ['quarter', 'year', 'all'] as const;
const MONTHS_BY_PERIOD = { quarter: 3, year: 12 };

/** A period ends at the last point, so that it is never empty. */
function selectPeriod(points: readonly ChartPoint[], period: (typeof PERIODS)[number]): readonly ChartPoint[] {
  const lastDate = points.at(-1)?.date;
  if (period === 'all' || !lastDate) return points;
  const firstDate = addLocalMonths(lastDate, -MONTHS_BY_PERIOD[period]);
  return points.filter(({ date }) => date >= firstDate);
}

interface LineChartProps {
  title: string;
  /** Oldest first. */
  points: readonly ChartPoint[];
  formatValue: (value: number) => string;
  /** Replaces the title above the plot. */
  header?: ReactNode;
}

export function LineChart({ title, points: allPoints, formatValue, header }: LineChartProps): ReactNode {
  const colors = useColors();
  const { formatMessage, formatDate } = useLocale();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('year');
  const points = selectPeriod(allPoints, period);
  const { linePath, dotPath, minValue, maxValue } = plotPoints(points);
  const formatDay = (date: LocalDate): string => formatDate(date, { day: 'numeric', month: 'short', year: 'numeric' });
  const endPoints = points.filter((_point, index) => index === 0 || index === points.length - 1);
  const description = endPoints.map(({ date, value }) => `${formatValue(value)}, ${formatDay(date)}`).join(' – ');

  return (
    <Card>
      {header ?? (
        <Text role="heading" variant="strong">
          {title}
        </Text>
      )}
      <View accessible role="img" aria-label={`${title}: ${description}`}>
        <Text variant="tag" color="mutedText">
          {[...new Set([minValue, maxValue])].map(formatValue).join(' – ')}
        </Text>
        <View style={styles.plot}>
          <Drawing
            {...PLOT_SIZE}
            paths={[
              { d: GRID_PATH, stroke: colors.border, strokeWidth: 1 },
              { d: linePath, stroke: colors.accent, strokeWidth: 2 },
              { d: dotPath, stroke: colors.accent, strokeWidth: 7 },
            ]}
          />
        </View>
        <View style={styles.endPoints}>
          {endPoints.map(({ date, value }, index) => (
            <View key={index} style={index > 0 && styles.lastPoint}>
              <Text variant="label" maxFontSizeMultiplier={1.2}>
                {formatValue(value)}
              </Text>
              <Text variant="caption" color="mutedText" maxFontSizeMultiplier={1.2}>
                {formatDay(date)}
              </Text>
            </View>
          ))}
        </View>
      </View>
      {selectPeriod(allPoints, 'quarter').length < allPoints.length && (
        <SegmentedControl
          label={formatMessage('chart.period')}
          values={PERIODS}
          getLabel={(value) => formatMessage(`chart.period.${value}`)}
          selectedValue={period}
          onChange={setPeriod}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: { aspectRatio: PLOT_SIZE.width / PLOT_SIZE.height },
  lastPoint: { alignItems: 'flex-end' },
  endPoints: { flexDirection: 'row', justifyContent: 'space-between', marginTop: 4 },
});
