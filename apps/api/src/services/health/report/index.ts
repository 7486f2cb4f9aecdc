import type { ReportFile, ReportQuery } from '@roamwell/contracts/healthRecords';

import type { Actor, ServiceContext } from '../../../core/context';
import { listWeightEntries } from '../../../repositories/healthRecords';
import { listRecentReminders } from '../../../repositories/healthReminders';
import { getUserRow } from '../../../repositories/users';
import { getDog } from '../../dogs/dogs';
import { getActivity } from '../activity';
import { buildReminder } from '../healthReminders';
import { renderCsvReport } from './csvReport';
import { renderHtmlReport } from './htmlReport';
import type { ReportData } from './reportData';

export async function getHealthReport(
  context: ServiceContext,
  actor: Actor,
  dogId: string,
  { format, date }: ReportQuery,
): Promise<ReportFile> {
  const { name, breed, birthDate, sex, neutered } = await getDog(context, actor, dogId);
  const activity = await getActivity(context, actor, dogId, { range: 'month', date });
  const { startDate, endDate } = activity;
  const [reminderRows, weights, { units }] = await Promise.all([
    listRecentReminders(context.db, [dogId], startDate),
    listWeightEntries(context.db, dogId),
    getUserRow(context.db, actor.userId),
  ]);
  const data: ReportData = {
    dog: { name, breed, birthDate, sex, neutered },
    activity,
    reminders: reminderRows
      .filter((row) => row.date <= endDate && row.status !== 'corrected')
      .map((row) => buildReminder(row, name)),
    weights: weights.filter((entry) => entry.date <= endDate),
    units,
  };
  const nameWords = name.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return {
    fileName: `${[...nameWords, 'health', endDate].join('-')}.${format}`,
    mimeType: `text/${format}`,
    content: format === 'html' ? renderHtmlReport(data) : renderCsvReport(data),
  };
}
