import { randomUUID } from 'node:crypto';

import { accountEndpoints } from '@roamwell/contracts/accounts';
import { dogEndpoints } from '@roamwell/contracts/dogs';
import { healthRecordEndpoints as endpoints } from '@roamwell/contracts/healthRecords';
import { DAY_MS } from '@roamwell/domain/time';
import { createMember, createOwner } from '@roamwell/test/support/accounts';
import { RAISED_REST_PLANS } from '@roamwell/test/support/activityPlans';
import { getPosition } from '@roamwell/test/support/coordinates';
import { createMonitoredDog } from '@roamwell/test/support/health';
import { getDog } from '@roamwell/test/support/records';
import { startTestServer, type TestServer } from '@roamwell/test/support/testServer';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { runHealthJob } from '../services/health/healthJob';

const TODAY = '2027-02-10';

let server: TestServer;
let owner, params, collar, sendDays, getActivity;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  server.clock.setTime(`${TODAY}T12:00:00Z`);
  ({ owner, params, collar, sendDays, getActivity } = await createMonitoredDog(
    server,
    'Europe/Berlin',
  ));
});
afterAll(() => server.close());

const saveNote = (text, { account = owner, noteId = randomUUID(), date = TODAY } = {}) =>
  account.send(endpoints.saveNote, { params: { ...params, noteId }, body: { date, text } });
const listNotes = async () => (await owner.call(endpoints.listNotes, { params })).items;
const saveWeight = (date, weightKg, account = owner) =>
  account.send(endpoints.saveWeight, { params, body: { date, weightKg } });
const updateDog = (body) => owner.call(dogEndpoints.updateDog, { params, body });

describe('notes', () => {
  it('saves a note once per id, edits it, marks the chart and deletes it', async () => {
    const noteId = randomUUID();
    await saveNote('Limping', { noteId });
    await saveNote('  Limping\r\nleft paw\0 ', { noteId, date: '2027-02-08' });
    expect(await listNotes()).toMatchObject([{ id: noteId, text: 'Limping\nleft paw' }]);
    expect((await getActivity('week')).markers).toMatchObject([
      { kind: 'note', date: '2027-02-08' },
    ]);

    await owner.call(endpoints.deleteNote, { params: { ...params, noteId } });
    expect(await listNotes()).toEqual([]);
  });

  it.each([
    ['blank', ' \n', TODAY, 'text'],
    ['oversized', 'a'.repeat(2001), TODAY, 'text'],
    ['future', 'Vet visit', '2027-02-11', 'date'],
  ])('refuses a %s note', async (_name, text, date, field) => {
    expect(await saveNote(text, { date })).toMatchObject({ status: 422, body: { field } });
    expect(await listNotes()).toEqual([]);
  });

  it('lets a member read notes and not write them', async () => {
    const account = await createMember(server, owner);
    const { id: noteId } = (await saveNote('By the owner')).body;

    expect((await account.call(endpoints.listNotes, { params })).items).toHaveLength(1);
    expect((await saveNote('New', { account })).status).toBe(403);
    expect((await saveNote('Changed', { account, noteId })).status).toBe(403);
    expect(
      (await account.send(endpoints.deleteNote, { params: { ...params, noteId } })).status,
    ).toBe(403);
    expect((await listNotes()).map(({ text }) => text)).toEqual(['By the owner']);
  });
});

describe('weights', () => {
  const deleteWeight = (date) =>
    owner.send(endpoints.deleteWeight, { params: { ...params, date } });
  const getWeights = async () => ({
    profile: (await getDog(owner, params.id)).weightKg,
    history: (await owner.call(endpoints.listWeights, { params })).items.map(
      ({ weightKg }) => weightKg,
    ),
  });

  it('adds an entry only when the weight in the profile changes', async () => {
    server.clock.advanceTime(DAY_MS);
    await updateDog({ name: 'Pepper', weightKg: 12 });
    expect(await getWeights()).toEqual({ profile: 12, history: [12] });
    await updateDog({ weightKg: 31 });
    await updateDog({ weightKg: 13 });
    expect(await getWeights()).toEqual({ profile: 13, history: [12, 13] });
  });

  it('keeps the profile at the newest entry, and keeps at least one', async () => {
    await saveWeight('2027-01-01', 11);
    expect(await getWeights()).toEqual({ profile: 12, history: [11, 12] });
    await saveWeight(TODAY, 12.5);
    expect(await getWeights()).toEqual({ profile: 12.5, history: [11, 12.5] });
    await deleteWeight(TODAY);
    expect((await deleteWeight('2027-01-01')).status).toBe(422);
    expect(await getWeights()).toEqual({ profile: 11, history: [11] });
  });

  it('refuses a member, an impossible date and a weight too low for Static', async () => {
    await updateDog({ fenceFeedback: { kind: 'static', intensity: 2 } });
    expect((await saveWeight(TODAY, 13, await createMember(server, owner))).status).toBe(403);
    expect((await saveWeight('2027-02-11', 13)).body.field).toBe('date');
    expect((await saveWeight('2020-01-01', 13)).body.field).toBe('date');
    expect((await saveWeight(TODAY, 1)).body.message).toContain('Static');
    expect(await getWeights()).toEqual({ profile: 12, history: [12] });
  });
});

describe('report', () => {
  const getReport = (format) =>
    owner.call(endpoints.getHealthReport, { params, query: { format } });

  it('has the figures, charts and reminders, and no location', async () => {
    const { lat, lng } = await collar.sendFix(getPosition(150, 50));
    await sendDays(RAISED_REST_PLANS);
    await runHealthJob(server.context);
    await saveWeight('2027-02-09', 10);
    await updateDog({ sex: 'female', neutered: true });
    await owner.call(accountEndpoints.updateUser, { body: { units: 'imperial' } });
    const [html, csv] = [await getReport('html'), await getReport('csv')];

    expect(html).toMatchObject({
      fileName: 'biscuit-health-2027-02-10.html',
      mimeType: 'text/html',
    });
    expect(html.content).toContain('Biscuit rested more than usual');
    expect(html.content).toContain('26.5 lb');
    expect(html.content).toContain('Female, spayed');
    expect(html.content).toContain('Baseline 12 h (Jan 27, 2027 – Feb 7, 2027)');
    expect(html.content).toContain('Warning level 15 h 36 min');
    expect(html.content.match(/role="img"/g)).toHaveLength(4);
    expect(html.content).not.toMatch(/NaN|undefined|https?:|src=|href=/);
    const rows = csv.content.trimEnd().split('\r\n');
    expect(rows).toHaveLength(31);
    expect(rows[1]).toMatch(/^"2027-01-12","no",0,{12}0,/);
    expect(rows[29]).toContain(
      '"2027-02-09","yes",1208,200,160,30,10,14400,1008,360,648,1008,0,22,0,"Biscuit rested',
    );
    for (const text of [
      lat.toFixed(6).slice(0, -3),
      lng.toFixed(6).slice(0, -3),
      'Yard',
      'Berlin',
    ]) {
      expect(html.content + csv.content).not.toContain(text);
    }
  });

  it('keeps markup in names and notes as text, also without samples', async () => {
    await updateDog({ name: '../"><img src=x>', breed: '</title><u>' });
    await saveNote('<script>alert(1)</script> {{dogName}}');
    const { fileName, content } = await getReport('html');

    expect(fileName).toBe('img-src-x-health-2027-02-10.html');
    expect(content).not.toMatch(/<script|<img|<u>|NaN/);
    expect(content).toContain('too few recent complete days to notice a change');
    expect(content).toContain('&lt;script&gt;alert(1)&lt;&#x2F;script&gt; {{dogName}}');
  });

  it('keeps formulas in notes as text', async () => {
    const cases = [
      ['=SUM(A1)', `"'=SUM(A1)"`],
      ['\t+1', `"'+1"`],
      ['-2 meals', `"'-2 meals"`],
      ['@vet', `"'@vet"`],
      ['ate;=1+1\n=2', `"ate;'=1+1\n'=2"`],
      ['Said "ouch", twice', '"Said ""ouch"", twice"'],
    ];
    for (const [index, [text]] of cases.entries())
      await saveNote(text, { date: `2027-02-0${index + 1}` });
    const { content } = await getReport('csv');
    for (const [, expectedCell] of cases) expect(content).toContain(`,${expectedCell}\r\n`);
  });
});

it('hides the records from other households', async () => {
  const account = await createOwner(server);
  for (const endpoint of [endpoints.listNotes, endpoints.listWeights, endpoints.getHealthReport]) {
    expect((await account.send(endpoint, { params })).status).toBe(404);
  }
  expect((await saveNote('Not my dog', { account })).status).toBe(404);
  expect(await listNotes()).toEqual([]);
});
