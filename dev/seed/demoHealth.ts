import { randomUUID } from 'node:crypto';

import { getLocalDate, getLocalDay } from '@roamwell/api/core/localDays';
import { runHealthJob } from '@roamwell/api/services/health/healthJob';
import { accountEndpoints } from '@roamwell/contracts/accounts';
import { dogEndpoints } from '@roamwell/contracts/dogs';
import { activityEndpoints } from '@roamwell/contracts/healthActivity';
import { healthRecordEndpoints } from '@roamwell/contracts/healthRecords';
import { addDays, getEpochMinute, listDates } from '@roamwell/domain/health';

import { storeGeneratedSamples } from '../activity/backfill';
import { getSeedRhythm, INJURED_DOG_NAME, INJURY_AGE_DAYS } from '../activity/demoRhythms';
import { DEMO_OWNER } from './demoData';
import { type SeedServer, signInUser } from './seedServer';

const HISTORY_DAY_COUNT = 45;
/** The collars are off from 06:00 to 22:00 of this day, which makes it incomplete. */
const INCOMPLETE_AGE_DAYS = 19;

const STEADY_RECORDS = {
  goalMinutes: 150,
  weights: [
    { ageDays: 120, weightKg: 30.1 },
    { ageDays: 88, weightKg: 29.6 },
    { ageDays: 57, weightKg: 29.2 },
    { ageDays: 24, weightKg: 28.7 },
  ],
  notes: [
    { ageDays: 24, text: 'Yearly check-up and boosters. The vet is happy with her weight.' },
    { ageDays: 10, text: 'Switched to the salmon food. No tummy trouble so far.' },
  ],
};
const INJURED_RECORDS = {
  goalMinutes: 210,
  weights: [
    { ageDays: 95, weightKg: 17.4 },
    { ageDays: 60, weightKg: 17.9 },
    { ageDays: 24, weightKg: 18.1 },
  ],
  notes: [
    { ageDays: INJURY_AGE_DAYS + 1, text: 'Landed awkwardly catching the frisbee this evening.' },
    { ageDays: 1, text: 'Still favoring his left front paw. Eating and drinking as usual.' },
  ],
};

export async function seedDemoHealth({ context, apiUrl, clock }: SeedServer): Promise<void> {
  const owner = await signInUser(apiUrl, DEMO_OWNER);
  const [{ timeZone }] = (await owner.call(accountEndpoints.getAccount)).households;
  const today = getLocalDate(clock.getNow(), timeZone);
  const datesByAge = listDates(addDays(today, -HISTORY_DAY_COUNT), today).reverse();
  const firstDay = getLocalDay(datesByAge[HISTORY_DAY_COUNT], timeZone);
  const incompleteDay = getLocalDay(datesByAge[INCOMPLETE_AGE_DAYS], timeZone);
  const wornRanges = [
    { startMinute: firstDay.startMinute, endMinute: incompleteDay.nightEndMinute },
    {
      startMinute: incompleteDay.nightStartMinute,
      endMinute: getEpochMinute(clock.getNow().getTime()),
    },
  ];

  for (const { id, name } of (await owner.call(dogEndpoints.listDogs)).items) {
    for (const range of wornRanges) {
      await storeGeneratedSamples(context, { id, timeZone }, range, (date) =>
        getSeedRhythm(name, datesByAge.indexOf(date)),
      );
    }
    const { goalMinutes, weights, notes } =
      name === INJURED_DOG_NAME ? INJURED_RECORDS : STEADY_RECORDS;
    await owner.call(activityEndpoints.setActivityGoal, { params: { id }, body: { goalMinutes } });
    for (const { ageDays, weightKg } of weights) {
      const body = { date: addDays(today, -ageDays), weightKg };
      await owner.call(healthRecordEndpoints.saveWeight, { params: { id }, body });
    }
    for (const { ageDays, text } of notes) {
      const body = { date: addDays(today, -ageDays), text };
      await owner.call(healthRecordEndpoints.saveNote, {
        params: { id, noteId: randomUUID() },
        body,
      });
    }
  }
  await runHealthJob(context);
}
