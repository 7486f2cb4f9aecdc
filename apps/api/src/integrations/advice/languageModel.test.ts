import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { adviceEndpoints } from '@roamwell/contracts/advice';
import { buildDogData } from '@roamwell/domain/advice';
import { RAISED_REST_PLANS } from '@roamwell/test/support/activityPlans';
import { getPosition } from '@roamwell/test/support/coordinates';
import { createMonitoredDog } from '@roamwell/test/support/health';
import { createDog, createFence } from '@roamwell/test/support/records';
import { startTestServer } from '@roamwell/test/support/testServer';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';

import { createAdviceModel } from './createAdviceModel';
import { createLanguageModel } from './languageModel';

const JSON_HEADERS = { 'content-type': 'application/json' };

const requests = [];
let sendReply;
const modelServer = createServer(async (request, response) => {
  requests.push({ url: request.url, headers: request.headers, body: await text(request) });
  sendReply(response);
}).listen(0, '127.0.0.1');
await once(modelServer, 'listening');
const origin = `http://127.0.0.1:${modelServer.address().port}`;

vi.stubEnv('OPENAI_BASE_URL', `${origin}/vendor`);
vi.stubEnv('OPENAI_CUSTOM_HEADERS', 'Authorization: Bearer vendor\nX-Extra: vendor');
for (const name of ['API_KEY', 'ADMIN_KEY', 'ORG_ID', 'PROJECT_ID'])
  vi.stubEnv(`OPENAI_${name}`, 'vendor');

const server = await startTestServer({
  adviceModelUrl: `${origin}/v1`,
  adviceModelName: 'local-model',
  adviceModelApiKey: 'local-key',
});
const { owner, dog, collar, sendDays } = await createMonitoredDog(server);

afterAll(async () => {
  vi.unstubAllEnvs();
  modelServer.close().closeAllConnections();
  await server.close();
});

function createReply(content, finishReason = 'stop') {
  const choices = [{ message: { role: 'assistant', content }, finish_reason: finishReason }];
  return (response) => response.writeHead(200, JSON_HEADERS).end(JSON.stringify({ choices }));
}

function sendQuestion(dogId, question) {
  return owner.send(adviceEndpoints.askAssistant, { body: { dogId, question } });
}

beforeEach(() => {
  requests.length = 0;
  sendReply = createReply('<think>Reasoning</think>\nFeed **twice** a day.');
});

test('sends the profile, summary, figures and chat, but no coordinate, fence or e-mail', async () => {
  const position = getPosition(37, 41);
  const fence = await createFence(owner, { name: 'Orchard' });
  await collar.sendFix(position);
  await sendDays(RAISED_REST_PLANS);
  await sendQuestion(dog.id, 'How often?');
  expect((await sendQuestion(dog.id, 'And how much?')).body).toMatchObject({
    source: 'languageModel',
    text: expect.stringMatching(/^Feed \*\*twice\*\* a day\..*See a vet/s),
  });

  const { body } = requests[1];
  const { model, messages } = JSON.parse(body);
  const [profile, summary] = messages[0].content.match(/^\{.*/gm).map((line) => JSON.parse(line));
  expect(model).toBe('local-model');
  expect(profile).toEqual({
    name: 'Biscuit',
    breed: 'Beagle',
    ageMonths: expect.any(Number),
    sex: 'female',
    weightKg: 12,
    neutered: null,
  });
  expect(summary.days.map(({ restMinutes }) => restMinutes)).toEqual(
    RAISED_REST_PLANS.map(({ rest }) => rest),
  );
  expect(summary.baseline).toEqual({ activeMinutes: 200, restMinutes: 720 });
  expect(messages).toMatchObject([
    { role: 'system', content: expect.stringContaining('722 kcal a day') },
    { role: 'user', content: 'How often?' },
    { role: 'assistant' },
    { role: 'user', content: 'And how much?' },
  ]);
  expect(body).not.toMatch(/\b(lat|lng|latitude|longitude|polygon)\b|fence|\d\.\d{3}|@/i);
  for (const value of [fence.name, fence.id, dog.id, owner.user.id, owner.user.displayName]) {
    expect(body).not.toContain(value);
  }
});

test('ignores OPENAI_* variables', async () => {
  await sendQuestion(dog.id, 'Hello');
  expect(requests).toMatchObject([
    { url: '/v1/chat/completions', headers: { authorization: 'Bearer local-key' } },
  ]);
  expect(JSON.stringify(requests)).not.toContain('vendor');
  expect(createAdviceModel({ adviceModelName: 'default' }).source).toBe('calculated');
});

test.each([
  ['an error status', (response) => response.writeHead(500).end()],
  ['a redirect', (response) => response.writeHead(307, { location: '/moved' }).end()],
  ['a closed connection', (response) => response.destroy()],
  ['a body that is not a completion', (response) => response.end('<html></html>')],
  ['null content', createReply(null)],
  ['blank content', createReply(' \n')],
  ['truncated content', createReply('Start by', 'length')],
  ['oversized content', createReply('a'.repeat(20_000))],
  ['a drug dose', createReply('Give 25 mg twice a day.')],
])('reports %s as unavailable, with no retry and nothing stored', async (_name, reply) => {
  sendReply = reply;
  const { id: dogId } = await createDog(owner);
  expect(await sendQuestion(dogId, 'Hello')).toMatchObject({
    status: 503,
    body: { message: 'Advice unavailable, try again' },
  });
  expect(requests).toHaveLength(1);
  expect((await owner.call(adviceEndpoints.listMessages, { query: { dogId } })).items).toEqual([]);
});

test.each([
  ['headers', () => undefined],
  ['body', (response) => response.writeHead(200, JSON_HEADERS).write('{')],
])('times out while waiting for the %s', async (_name, reply) => {
  sendReply = reply;
  const model = createLanguageModel({ baseUrl: origin, modelName: 'local-model', timeoutMs: 300 });
  const dogData = buildDogData(dog, { days: [], reminders: [] }, '2027-01-01');
  const request = { dog: dogData, units: 'metric', question: 'Hello', recentMessages: [] };
  await expect(model.generateAnswer(request)).rejects.toThrow(/abort/i);
});
