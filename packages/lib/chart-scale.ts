/** Keeps a week of a few minutes from filling the chart. */
const MIN_SCALE_MINUTES = 60;

/** The minutes that a full bar stands for in a chart of `days`. */
export function getChartScaleMinutes(days: { minutes: number }[]): number {
  return Math.max(MIN_SCALE_MINUTES, ...days.map(({ minutes }) => minutes));
}
