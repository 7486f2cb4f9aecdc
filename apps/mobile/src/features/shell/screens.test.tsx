import { randomUUID } from 'node:crypto';

import { beaconEndpoints } from '@roamwell/contracts/beacons';
import { buildPath } from '@roamwell/contracts/endpoint';
import { healthRecordEndpoints } from '@roamwell/contracts/healthRecords';
import { reminderEndpoints } from '@roamwell/contracts/healthReminders';
import { incidentEndpoints } from '@roamwell/contracts/incidents';
import { addDays } from '@roamwell/domain/health';
import { screen } from '@testing-library/react-native';

import { i18n } from '@/src/i18n';
import { createHousehold } from '@/test/household';
import { renderApp } from '@/test/renderApp';

const NOTE_ID = randomUUID();
const REMINDER_ID = randomUUID();

async function createScenario() {
  const { api, owner, addDog, addFence } = await createHousehold();
  const { id: dogId } = await addDog();
  await addFence();
  const ts = new Date().toISOString();
  const date = addDays(ts.slice(0, 10), -1);
  const baseline = {
    value: 720,
    usualLow: 700,
    usualHigh: 740,
    wearMinutes: 1400,
    walkMinutes: 90,
    startDate: addDays(date, -15),
    endDate: addDays(date, -2),
    dayCount: 14,
  };
  api.setHandler(reminderEndpoints.getReminder, () => ({
    id: REMINDER_ID,
    dogId,
    metric: 'rest',
    severity: 'warn',
    ts,
    date,
    title: 'Biscuit rested more',
    message: 'Rest was 40% above usual.',
    signs: ['Stiff movement'],
    vetAdvice: 'Call if it continues.',
    evidence: { baseline, threshold: 936, days: [{ date, value: 1008, wearMinutes: 1400 }] },
    status: 'open',
    closedDate: null,
    recovery: { dayCount: 0, requiredDayCount: 2 },
  }));
  api.setHandler(healthRecordEndpoints.listNotes, () => ({
    items: [{ id: NOTE_ID, dogId, date, text: 'Limped after the walk', createdAt: ts }],
  }));
  api.setHandler(healthRecordEndpoints.listWeights, () => ({ items: [{ date, weightKg: 13.4 }] }));
  api.setHandler(beaconEndpoints.listBeacons, () => ({ items: [], pendingDeletions: [] }));
  for (const endpoint of [
    incidentEndpoints.listDogIncidents,
    incidentEndpoints.listIncidentClusters,
  ])
    api.setHandler(endpoint, () => ({ items: [] }));
  return { api, owner, dogId };
}

// The routes that no feature's own test reaches.
test.each([
  ['/beacons/new', 'Serial number'],
  ['/fences', 'Yard'],
  ['/dogs/:dogId/edit', 'Weight (kg)'],
  ['/dogs/:dogId/danger-mode', i18n.t('danger:settings.explanationTitle')],
  ['/dogs/:dogId/incidents', i18n.t('danger:history.emptyTitle')],
  ['/dogs/:dogId/notes', 'Limped after the walk'],
  ['/dogs/:dogId/notes/new', 'Save'],
  ['/dogs/:dogId/notes/:noteId', /^Delete/],
  ['/dogs/:dogId/weight', '13.4 kg'],
  ['/health/reminders/:reminderId', 'Stiff movement'],
  ['/unknown-route', i18n.t('shell:notFound.title')],
])('renders %s', async (route, expectedText) => {
  const { api, owner, dogId } = await createScenario();
  renderApp(api, owner, buildPath(route, { dogId, noteId: NOTE_ID, reminderId: REMINDER_ID }));
  expect((await screen.findAllByText(expectedText))[0]).toBeOnTheScreen();
});
