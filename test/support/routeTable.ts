import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';

import type { createHttpServer } from '@roamwell/api/routes/httpServer';
import { provisionCollars } from '@roamwell/api/services/devices/collars';
import { runHealthJob } from '@roamwell/api/services/health/healthJob';
import { buildPath, type Endpoint } from '@roamwell/contracts/endpoint';

import { createInvite, createMember, requestMagicToken, type TestAccount } from './accounts';
import { RAISED_REST_PLANS } from './activityPlans';
import { createAlert } from './alerts';
import { buildBeaconBody, createBeacon } from './beacons';
import type { createMonitoredDog } from './health';
import { buildPhotoForm, uploadPhoto } from './photos';
import { createFence } from './records';
import { buildDogBody, buildFenceBody } from './requestBodies';
import type { TestServer } from './testServer';

export type RouteFixture = Awaited<ReturnType<typeof createMonitoredDog>> & {
  server: TestServer;
  householdId: string;
  caller: TestAccount;
};
type RouteRequest = { params?: object; query?: Record<string, string>; body?: unknown };
type RequestBuilder = (fixture: RouteFixture) => RouteRequest | Promise<RouteRequest>;
export type RouteRow = [
  route: string,
  expectedResults: Record<string, string | number>,
  buildRequest?: RequestBuilder,
];

// The expected result per caller. `outsider` owns another household.
const PUBLIC = { anonymous: 'ok', outsider: 'ok', member: 'ok', owner: 'ok' };
const USER = { ...PUBLIC, anonymous: 401 };
const MEMBER = { ...USER, outsider: 404 };
const OWNER = { ...MEMBER, member: 403 };

const PAST_DATE = '2025-01-01';
const NOTE_BODY = { date: PAST_DATE, text: 'Limping' };
const WEIGHT_BODY = { date: PAST_DATE, weightKg: 11 };

const generateSerial = () => randomUUID().slice(0, 8);
const generateEmail = () => `${randomUUID()}@roamwell.test`;

/** Makes a set-up call, and returns the body of its reply. */
async function callRoute(account: TestAccount, route: string, input: RouteRequest) {
  const [method, path] = route.split(' ');
  return (await account.call({ method, path } as Endpoint, input)) as unknown as object;
}

// Request builders. Each runs once per caller, with the household, `server` and `caller`.
const buildHouseholdQuery = ({ householdId }: RouteFixture) => ({ query: { householdId } });
const buildDogParams = ({ dog }: RouteFixture) => ({ params: { id: dog.id } });
const buildFenceParams = async ({ owner }: RouteFixture) => ({ params: await createFence(owner) });
const buildBeaconParams = async ({ owner }: RouteFixture) => ({
  params: await createBeacon(owner, { serial: generateSerial() }),
});
const buildAlertParams = async ({ server, dog }: RouteFixture) => ({
  params: await createAlert(server, dog),
});
const addBody =
  (buildRequest: RequestBuilder, body: unknown) => async (household: RouteFixture) => ({
    ...(await buildRequest(household)),
    body,
  });

async function buildIncidentParams({ collar, getStatus }: RouteFixture) {
  await collar.sendDanger();
  return { params: { id: (await getStatus()).danger!.incidentId } };
}

async function buildReminderParams({ server, sendDays, listReminders }: RouteFixture) {
  if ((await listReminders()).length === 0) {
    await sendDays(RAISED_REST_PLANS);
    await runHealthJob(server.context);
  }
  return { params: (await listReminders())[0] };
}

async function buildNoteParams({ owner, dog }: RouteFixture) {
  const params = { id: dog.id, noteId: randomUUID() };
  await callRoute(owner, 'PUT /dogs/:id/notes/:noteId', { params, body: NOTE_BODY });
  return { params };
}

const buildDogQuery = ({ dog }: RouteFixture) => ({ query: { dogId: dog.id } });
const buildPlanBody = ({ dog }: RouteFixture) => ({
  body: { dogId: dog.id, kind: 'training', title: 'Recall', body: 'Practice daily' },
});
const buildPlanParams = async (household: RouteFixture) => ({
  params: await callRoute(household.owner, 'POST /plans', buildPlanBody(household)),
});

/** Text after the path tells a route's rows apart. */
export const ROUTE_TABLE: RouteRow[] = [
  ['GET /healthz', PUBLIC],
  ['GET /livez', PUBLIC],
  ['GET /openapi.json', PUBLIC],

  [
    'POST /auth/signup',
    PUBLIC,
    () => ({
      body: { email: generateEmail(), password: randomUUID(), displayName: 'New', timeZone: 'UTC' },
    }),
  ],
  [
    'POST /auth/login',
    PUBLIC,
    ({ owner }) => ({ body: { email: owner.user.email, password: owner.password } }),
  ],
  ['POST /auth/magic', PUBLIC, () => ({ body: { email: generateEmail() } })],
  [
    'POST /auth/magic/redeem',
    PUBLIC,
    async ({ server }) => ({ body: { token: await requestMagicToken(server, generateEmail()) } }),
  ],
  ['POST /auth/logout', USER],
  ['GET /places', USER, () => ({ query: { query: 'Springfield' } })],
  ['GET /me', USER],
  ['PATCH /me', USER, () => ({ body: { units: 'imperial' } })],
  [
    'PUT /me/password',
    USER,
    ({ caller }) => ({ body: { currentPassword: caller.password, newPassword: randomUUID() } }),
  ],
  ['DELETE /me', USER, ({ caller }) => ({ body: { currentPassword: caller.password } })],

  [
    'PATCH /households/:id',
    OWNER,
    ({ householdId }) => ({ params: { id: householdId }, body: { timeZone: 'Asia/Tokyo' } }),
  ],
  [
    'DELETE /households/:id/members/:userId',
    OWNER,
    async ({ server, householdId, owner }) => ({
      params: { id: householdId, userId: (await createMember(server, owner)).user.id },
    }),
  ],
  [
    'DELETE /households/:id/members/:userId (oneself)',
    { ...MEMBER, owner: 409 },
    ({ householdId, caller }) => ({ params: { id: householdId, userId: caller.user.id } }),
  ],
  ['GET /invites', OWNER, buildHouseholdQuery],
  [
    'POST /invites',
    OWNER,
    ({ householdId }) => ({ body: { householdId, email: generateEmail() } }),
  ],
  [
    'POST /invites/accept',
    { ...USER, member: 409, owner: 409 },
    async ({ owner }) => ({ body: await createInvite(owner) }),
  ],
  ['DELETE /invites/:id', OWNER, async ({ owner }) => ({ params: await createInvite(owner) })],

  ['GET /dogs', MEMBER, buildHouseholdQuery],
  ['POST /dogs', OWNER, ({ householdId }) => ({ body: buildDogBody({ householdId }) })],
  ['GET /dogs/:id', MEMBER, buildDogParams],
  ['PATCH /dogs/:id', OWNER, addBody(buildDogParams, { dangerModeEnabled: false })],
  ['DELETE /dogs/:id', OWNER, buildDogParams],
  [
    'GET /dogs/:id/photo',
    MEMBER,
    async ({ server, owner, dog }) => ({ params: await uploadPhoto(server, owner, dog.id) }),
  ],
  ['PUT /dogs/:id/photo', OWNER, addBody(buildDogParams, buildPhotoForm())],
  ['DELETE /dogs/:id/photo', OWNER, buildDogParams],
  [
    'POST /collars/claim',
    OWNER,
    async ({ server, dog }) => {
      const [{ serial }] = await provisionCollars(server.context, 1);
      return { body: { dogId: dog.id, serial } };
    },
  ],
  ['DELETE /dogs/:id/collar', OWNER, buildDogParams],
  ['GET /dogs/:id/fixes', MEMBER, buildDogParams],
  ['GET /dogs/:id/feedback', MEMBER, buildDogParams],
  ['POST /dogs/:id/pause (2 h)', MEMBER, addBody(buildDogParams, { durationMinutes: 120 })],
  ['POST /dogs/:id/pause (8 h)', OWNER, addBody(buildDogParams, { durationMinutes: 480 })],
  ['DELETE /dogs/:id/pause', MEMBER, buildDogParams],

  ['GET /beacons', MEMBER, buildHouseholdQuery],
  [
    'POST /beacons',
    OWNER,
    ({ householdId }) => ({ body: buildBeaconBody({ householdId, serial: generateSerial() }) }),
  ],
  ['PUT /beacons/:id', OWNER, addBody(buildBeaconParams, buildBeaconBody({ radiusM: 9 }))],
  ['DELETE /beacons/:id', OWNER, buildBeaconParams],

  ['GET /fences', MEMBER, buildHouseholdQuery],
  ['GET /fences/sync', MEMBER, buildHouseholdQuery],
  ['POST /fences', OWNER, ({ householdId }) => ({ body: buildFenceBody({ householdId }) })],
  [
    'PUT /fences/:id',
    OWNER,
    addBody(buildFenceParams, { ...buildFenceBody({ name: 'Field' }), version: 1 }),
  ],
  ['DELETE /fences/:id', OWNER, buildFenceParams],
  ['POST /fences/retry-sync', OWNER, ({ householdId }) => ({ body: { householdId } })],

  ...(
    [
      ['recall', MEMBER],
      ['stay', MEMBER],
      ['tone', OWNER],
      ['vibrate', OWNER, 3],
      ['static', OWNER, 3],
    ] as const
  ).map(([kind, expectedResults, intensity]): RouteRow => [
    `POST /commands (${kind})`,
    expectedResults,
    ({ dog }) => ({ body: { dogId: dog.id, kind, intensity } }),
  ]),
  [
    'GET /commands/:id',
    MEMBER,
    async ({ owner, dog }) => ({
      params: await callRoute(owner, 'POST /commands', { body: { dogId: dog.id, kind: 'stay' } }),
    }),
  ],
  ['GET /dogs/:id/commands', MEMBER, buildDogParams],

  ['GET /alerts', MEMBER, buildHouseholdQuery],
  ['POST /alerts/read', USER],
  ['POST /alerts/test', MEMBER, buildHouseholdQuery],
  ['POST /alerts/:id/read', MEMBER, buildAlertParams],
  ['POST /alerts/:id/received', MEMBER, buildAlertParams],

  ['GET /incidents', USER],
  ['GET /dogs/:id/incidents', MEMBER, buildDogParams],
  ['GET /dogs/:id/incident-clusters', MEMBER, buildDogParams],
  ['GET /incidents/:id', MEMBER, buildIncidentParams],
  ['GET /incidents/:id/replay', MEMBER, buildIncidentParams],
  ['PATCH /incidents/:id', MEMBER, addBody(buildIncidentParams, { note: 'A fox' })],
  ['POST /incidents/:id/read', MEMBER, buildIncidentParams],
  ['PUT /incidents/:id/responders/me', MEMBER, buildIncidentParams],
  ['DELETE /incidents/:id/responders/me', MEMBER, buildIncidentParams],
  [
    'POST /dogs/:id/danger/resume',
    OWNER,
    async ({ dog, collar }) => ({ params: dog, body: await collar.sendDanger() }),
  ],

  ['GET /dogs/:id/activity', MEMBER, ({ dog }) => ({ params: dog, query: { range: 'day' } })],
  ['GET /dogs/:id/health', MEMBER, buildDogParams],
  ['GET /dogs/:id/health-report', MEMBER, buildDogParams],
  ['PUT /dogs/:id/activity-goal', OWNER, addBody(buildDogParams, { goalMinutes: 90 })],
  ['GET /dogs/:id/reminders', MEMBER, buildDogParams],
  ['GET /reminders/:id', MEMBER, buildReminderParams],
  ['POST /reminders/:id/new-normal', OWNER, buildReminderParams],
  ['GET /dogs/:id/notes', MEMBER, buildDogParams],
  ['PUT /dogs/:id/notes/:noteId', OWNER, addBody(buildNoteParams, NOTE_BODY)],
  ['DELETE /dogs/:id/notes/:noteId', OWNER, buildNoteParams],
  ['GET /dogs/:id/weights', MEMBER, buildDogParams],
  ['POST /dogs/:id/weights', OWNER, addBody(buildDogParams, WEIGHT_BODY)],
  [
    'DELETE /dogs/:id/weights/:date',
    OWNER,
    async ({ owner, dog }) => {
      await callRoute(owner, 'POST /dogs/:id/weights', { params: dog, body: WEIGHT_BODY });
      return { params: { id: dog.id, date: PAST_DATE } };
    },
  ],

  ['POST /ai/ask', MEMBER, ({ dog }) => ({ body: { dogId: dog.id, planKind: 'training' } })],
  ['GET /ai/messages', MEMBER, buildDogQuery],
  ['GET /plans (dog)', MEMBER, buildDogQuery],
  ['GET /plans (household)', MEMBER, buildHouseholdQuery],
  ['POST /plans', OWNER, buildPlanBody],
  ['PATCH /plans/:id', OWNER, addBody(buildPlanParams, { title: 'Stay' })],
  ['DELETE /plans/:id', OWNER, buildPlanParams],
  ['GET /articles', USER],
  ['GET /articles/:id', USER, () => ({ params: { id: 'recall' } })],
];

/** Returns `'ok'` for any 2xx, and otherwise the status. */
export async function sendRequest(
  server: Pick<TestServer, 'baseUrl'>,
  route: string,
  { token }: { token?: string },
  { params, query, body }: RouteRequest = {},
) {
  const [method, path] = route.split(' ');
  const isJson = body !== undefined && !(body instanceof FormData);
  const url = `${server.baseUrl}${buildPath(path, { ...params })}?${new URLSearchParams(query)}`;
  const response = await fetch(url, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  await response.arrayBuffer();
  return response.ok ? 'ok' : response.status;
}

/** Returns a live list of the routes that servers register from now on, undocumented ones too. */
export function recordRoutes() {
  const routes: string[] = [];
  subscribe('fastify.initialization', (message) => {
    const { fastify } = message as { fastify: Awaited<ReturnType<typeof createHttpServer>> };
    fastify.addHook('onRoute', ({ method, url }) => {
      if (method !== 'HEAD' && method !== 'OPTIONS') routes.push(`${String(method)} ${url}`);
    });
  });
  return routes;
}

export function listTableRoutes() {
  return [...new Set(ROUTE_TABLE.map(([route]) => route.split(' ', 2).join(' ')))];
}
