import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getYear } from '../../../domain/dates/localDate';
import { DATE_LABEL_WIDTH, type ChartGeometry } from '../../../domain/weight/chart/chartGeometry';
import { useFormatter } from '../../../hooks/useFormatter';
import { TEXT_STYLES } from '../../../theme/typography';
import { AxisLabel } from './AxisLabel';

export const WEIGHT_AXIS_WIDTH = 30;
export const DATE_AXIS_HEIGHT = 20;
/** Keeps the label of a tick at the left edge inside the card. */
const MIN_DATE_LABEL_X = 20;

/** The labels to the right of and below the plot. They are native text, in the app's font. */
export function ChartAxes({ geometry }: { geometry: ChartGeometry }): ReactNode {
  const { width, weightTicks, dateTicks, dateTickStyle } = geometry;
  const { formatDate, formatNumber } = useFormatter();
  const decimalCount = weightTicks.every(({ value }) => Number.isInteger(value)) ? 0 : 1;
  return (
    <>
      {weightTicks.map(({ value, y }) => (
        <AxisLabel key={value} style={[styles.weightLabel, { left: width, top: y }]}>
          {formatNumber(value, decimalCount)}
        </AxisLabel>
      ))}
      {dateTicks.map(({ date, x }) => (
        <AxisLabel
          key={date}
          align="center"
          style={[styles.dateLabel, { left: Math.max(x, MIN_DATE_LABEL_X) }]}
        >
          {dateTickStyle === 'year' ? getYear(date) : formatDate(date, dateTickStyle)}
        </AxisLabel>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  weightLabel: {
    position: 'absolute',
    width: 42,
    marginLeft: 8,
    marginTop: -TEXT_STYLES.footnote.lineHeight / 2,
  },
  dateLabel: {
    position: 'absolute',
    bottom: 0,
    width: DATE_LABEL_WIDTH,
    marginLeft: -DATE_LABEL_WIDTH / 2,
  },
});
