import type { HealthMarker } from '@roamwell/contracts/healthActivity';
import { stringify } from 'csv-stringify/sync';

import { convertWeight, type ReportData, WEIGHT_UNITS } from './reportData';

/**
 * A spreadsheet that splits on semicolons or tabs ignores the quotes of a later field, so these
 * positions can also start a cell. `escape_formulas` covers the start of a field.
 */
const INNER_FORMULA_PATTERN = /([;\t\n][ "]*)(?=[=+\-@])/g;

export function renderCsvReport({ activity, weights, units }: ReportData): string {
  const rows = activity.days.map((day) => {
    // A day without samples has empty cells, since zero would be a measurement.
    const getCell = (value: number): number | null => (day.wearMinutes > 0 ? value : null);
    const listLabels = (kind: HealthMarker['kind']): string[] =>
      activity.markers
        .filter((marker) => marker.kind === kind && marker.date === day.date)
        .map(({ label }) => label);
    const weightKg = weights.find(({ date }) => date === day.date)?.weightKg;
    return {
      Date: day.date,
      'Complete day': day.isValid ? 'yes' : 'no',
      'Collar worn (min)': day.wearMinutes,
      'Active (min)': getCell(day.activeMinutes),
      'Walk (min)': getCell(day.walkMinutes),
      'Run (min)': getCell(day.runMinutes),
      'Jump (min)': getCell(day.jumpMinutes),
      Steps: getCell(day.steps),
      'Rest (min)': getCell(day.restMinutes),
      'Night rest (min)': getCell(day.nightRestMinutes),
      'Day rest (min)': getCell(day.dayRestMinutes),
      'Longest rest (min)': getCell(day.longestRestMinutes),
      'Night interruptions': day.nightInterruptionCount,
      [`Weight (${WEIGHT_UNITS[units]})`]: weightKg && convertWeight(weightKg, units),
      'Danger incidents': listLabels('danger').length,
      Reminders: listLabels('reminder').join('\n'),
      Notes: listLabels('note').join('\n'),
    };
  });
  return stringify(rows, {
    header: true,
    // Excel reads UTF-8 only after a byte order mark.
    bom: true,
    record_delimiter: 'windows',
    quoted_string: true,
    escape_formulas: true,
    cast: { string: (text) => text.replace(INNER_FORMULA_PATTERN, "$1'") },
  });
}
