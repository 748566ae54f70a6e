/** A narrower column has no room for a two-digit label. */
const MIN_LABELLED_COLUMN_WIDTH = 18;
const MAX_BAR_WIDTH = 28;
const BAR_WIDTH_RATIO = 0.72;
const AXIS_WIDTH = 18;
const DENSE_LABEL_INTERVAL = 5;

export interface BarLayout {
  /** A dense chart has an axis on the left in place of its two-digit values. */
  isDense: boolean;
  axisWidth: number;
  columnWidth: number;
  barWidth: number;
}

export function calculateBarLayout(chartWidth: number, barCount: number): BarLayout {
  const isDense = chartWidth / barCount < MIN_LABELLED_COLUMN_WIDTH;
  const axisWidth = isDense ? AXIS_WIDTH : 0;
  const columnWidth = (chartWidth - axisWidth) / barCount;
  return {
    isDense,
    axisWidth,
    columnWidth,
    barWidth: Math.min(columnWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH),
  };
}

export function hasValueLabel({ isDense }: BarLayout, points: number): boolean {
  return !isDense || String(points).length === 1;
}

export function hasStageLabel({ isDense }: BarLayout, stageNumber: number, barIndex: number): boolean {
  return !isDense || barIndex === 0 || stageNumber % DENSE_LABEL_INTERVAL === 0;
}

/** Scales running `gaps` to a box, from 0 at the start of the race. A lead is negative, and so is drawn upwards. */
export function calculateGapLine(gaps: number[], width: number, height: number) {
  const values = [0, ...gaps];
  const minGap = Math.min(-1, ...gaps);
  const gapRange = Math.max(1, ...gaps) - minGap;
  const scaleGap = (gap: number) => ((gap - minGap) / gapRange) * height;
  return {
    zeroY: scaleGap(0),
    points: values.map((gap, index) => ({ x: (index / gaps.length) * width, y: scaleGap(gap) })),
  };
}
