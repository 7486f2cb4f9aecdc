export { computeBaseline, type DateRange, selectBaselineDays, WINDOW_DAY_COUNT } from './baseline';
export {
  addDays,
  createLocalDay,
  formatEpochMinute,
  getEpochMinute,
  getWallClockMinute,
  listDates,
  listLocalHours,
  type LocalDay,
  type MinuteRange,
  MINUTES_PER_DAY,
} from './calendar';
export { buildBucket, getRequiredRange, MIN_VALID_DAY_SAMPLES, summarizeDay } from './daySummary';
export { computeDayMeans } from './means';
export {
  buildChartGuide,
  evaluateReminders,
  RECOVERY_DAY_COUNT,
  type ReminderState,
} from './reminders';
export { buildReminderText, formatMinutes } from './reminderText';
export { getMetricValue, RULES } from './rules';
export { buildTimeline, createSeries, GAP_CODE, getStateCode, type MinuteSeries } from './series';
export {
  compareWithUsualDay,
  computeUsualSoFar,
  DEFAULT_GOAL_MINUTES,
  mergeUsualValues,
} from './usualDay';
