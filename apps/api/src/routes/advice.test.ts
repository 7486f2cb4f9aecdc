import { randomUUID } from 'node:crypto';

import { adviceEndpoints } from '@roamwell/contracts/advice';
import { articleEndpoints } from '@roamwell/contracts/articles';
import { dogEndpoints } from '@roamwell/contracts/dogs';
import { createArticleSearch } from '@roamwell/domain/advice';
import { createMember, createOwner } from '@roamwell/test/support/accounts';
import { RAISED_REST_PLANS, repeatPlan } from '@roamwell/test/support/activityPlans';
import { createMonitoredDog } from '@roamwell/test/support/health';
import { createDog } from '@roamwell/test/support/records';
import { startTestServer } from '@roamwell/test/support/testServer';
import { afterAll, describe, expect, test } from 'vitest';

const { askAssistant, listMessages, listPlans, createPlan, renamePlan, deletePlan } =
  adviceEndpoints;

const server = await startTestServer();
afterAll(() => server.close());
const owner = await createOwner(server);
const member = await createMember(server, owner);
const { items: articles } = await member.call(articleEndpoints.listArticles);

async function getAnswerText(account, dogId, request) {
  return (await account.call(askAssistant, { body: { dogId, ...request } })).text;
}

describe('calculated answers', () => {
  test("follow the profile's neutered field", async () => {
    const dog = await createDog(owner, { weightKg: 15 });
    expect(dog.neutered).toBeNull();
    const body = { dogId: dog.id, planKind: 'nutrition' };
    expect(await owner.call(askAssistant, { body })).toMatchObject({
      role: 'assistant',
      source: 'calculated',
      planKind: 'nutrition',
      text: expect.stringMatching(/854 kcal a day.*See a vet right away for urgent symptoms/s),
    });
    await owner.call(dogEndpoints.updateDog, { params: { id: dog.id }, body: { neutered: false } });
    await owner.call(dogEndpoints.updateDog, { params: { id: dog.id }, body: { name: 'Rex' } });
    expect((await owner.call(askAssistant, { body })).text).toContain('960 kcal a day');
  });

  test.each([
    [
      'raised rest',
      RAISED_REST_PLANS,
      /Something has changed.*40% above the usual 12 h.*rested more/s,
    ],
    ['usual days', repeatPlan(14), /No change.*3 h 20 min a day, the same as usual/s],
  ])('compare %s with the baseline', async (_name, plans, expectedPattern) => {
    const monitored = await createMonitoredDog(server);
    await monitored.sendDays(plans);
    const text = await getAnswerText(monitored.owner, monitored.dog.id, { planKind: 'condition' });
    expect(text).toMatch(expectedPattern);
  });

  test.each([
    ['how much shoud i feed her', /^## Nutrition plan/],
    ['NUTRITON', /^## Nutrition plan/],
    ['make me a trainig schedule', /^## Training plan/m],
    ['Training plan', /^## Training plan/],
    ['how is Storm doing?', /^## Condition check/],
    ['she is sleeping a lot', /^## Condition check/],
    ["she won't eat her food", /^I can't tell what causes a symptom/],
    ['how much benadryl can I give', /^I can't advise on medicines/],
    ['can I feed her grapes', /could be an emergency/],
    ['wont come when called', /^[^(]*\(\/library\/recall\)/],
    ['how do I train her to stay', /^[^(]*\(\/library\/stay\)/],
    ['how tight should the colar be', /^[^(]*\(\/library\/collar-fit\)/],
    ['she keeps running away', /^[^(]*\(\/library\/crossing-the-boundary\)/],
    ["i can't find Storm", /^[^(]*\(\/library\/crossing-the-boundary\)/],
    ["I'll be camping next week", /^[^(]*\(\/library\/new-place\)/],
    ['she ate some berries in the yard', /^I can't tell whether something is safe.*phone your vet/],
    ['what static level should i use', /^Static can hurt/],
    ['she is shaking', /^I can't tell what causes a symptom.*leave out today/s],
    ['potty training tips', /^I don't have an answer/],
    ['scared of fireworks', /^[^(]*\(\/library\/loud-noises\)/],
    ['What is the capital of France?', /^I don't have an answer/],
    ['why does Storm eat grass', /^I don't have an answer/],
  ])('match "%s"', async (question, expectedPattern) => {
    const dog = await createDog(owner, { name: 'Storm' });
    expect(await getAnswerText(owner, dog.id, { question })).toMatch(expectedPattern);
  });
});

describe('chat', () => {
  test.each([
    [{}, 'Either type a question or choose a plan'],
    [{ question: 'Hi', planKind: 'training' }, 'Either type a question or choose a plan'],
    [{ question: ' \0\n' }, 'Type a question'],
    [{ question: 'a'.repeat(2001) }, 'Use 2000 characters or fewer'],
    [{ planKind: 'grooming' }, 'Choose training, nutrition or condition'],
  ])('refuses invalid request %# with its cause', async (request, message) => {
    const response = await owner.send(askAssistant, { body: { dogId: randomUUID(), ...request } });
    expect(response).toMatchObject({ status: 422, body: { message } });
  });

  test("pages a dog's history, which the household shares", async () => {
    const { id: dogId } = await createDog(owner);
    await getAnswerText(owner, dogId, { planKind: 'training' });
    await getAnswerText(member, dogId, { question: ' Recall tips? ' });
    const firstPage = await member.call(listMessages, { query: { dogId, limit: 2 } });
    expect(firstPage.items).toMatchObject([
      { role: 'assistant' },
      { role: 'user', text: 'Recall tips?', userId: member.user.id },
    ]);
    const query = { dogId, limit: 2, cursor: firstPage.nextCursor };
    expect(await member.call(listMessages, { query })).toMatchObject({
      items: [{ planKind: 'training' }, { text: 'Training plan', userId: owner.user.id }],
      nextCursor: null,
    });
  });
});

describe('plans', () => {
  async function savePlan() {
    const { id: dogId } = await createDog(owner);
    const body = { id: randomUUID(), dogId, kind: 'nutrition', title: 'Meals', body: '**Two**' };
    const plan = await owner.call(createPlan, { body });
    return { plan, body, params: { id: plan.id }, query: { dogId } };
  }

  test('are saved once per id, renamed and deleted', async () => {
    const { plan, body, params, query } = await savePlan();
    expect(await owner.send(createPlan, { body })).toMatchObject({ status: 201, body: plan });
    expect((await owner.send(renamePlan, { params, body: { title: ' ' } })).status).toBe(422);
    await owner.call(renamePlan, { params, body: { title: ' Winter  meals ' } });
    expect((await owner.call(listPlans, { query })).items).toEqual([
      { ...plan, title: 'Winter meals' },
    ]);
    expect((await owner.send(deletePlan, { params })).status).toBe(204);
    expect((await owner.call(listPlans, { query })).items).toEqual([]);
  });

  test('are read-only for a member and hidden from another household', async () => {
    const { plan, body, params, query } = await savePlan();
    const otherOwner = await createOwner(server);
    for (const [account, status] of [
      [member, 403],
      [otherOwner, 404],
    ]) {
      expect([
        await account.send(createPlan, { body: { ...body, id: randomUUID() } }),
        await account.send(renamePlan, { params, body: { title: 'Changed' } }),
        await account.send(deletePlan, { params }),
      ]).toMatchObject(Array(3).fill({ status }));
    }
    const { id: dogId } = await createDog(otherOwner);
    expect((await otherOwner.send(createPlan, { body: { ...body, dogId } })).status).toBe(404);
    expect((await member.call(listPlans, { query })).items).toEqual([plan]);
  });
});

describe('library', () => {
  test('serves at least 12 articles, none of which mentions Static or a dose', async () => {
    expect(articles.length).toBeGreaterThanOrEqual(12);
    for (const article of articles) {
      expect(await member.call(articleEndpoints.getArticle, { params: article })).toEqual(article);
      expect(article.body).not.toMatch(/static|\d\s*mg\b/i);
    }
    const params = { id: 'unknown' };
    expect((await member.send(articleEndpoints.getArticle, { params })).status).toBe(404);
  });

  test('has the target of every link in articles and answers', async () => {
    const { id: dogId } = await createDog(owner);
    const texts = [
      ...articles.map(({ body }) => body),
      await getAnswerText(owner, dogId, { planKind: 'training' }),
      await getAnswerText(owner, dogId, { question: 'seizure' }),
    ];
    const targets = texts.join().match(/(?<=\]\()[^)]+/g);
    expect(articles.map(({ id }) => `/library/${id}`)).toEqual(expect.arrayContaining(targets));
  });

  test.each([
    ['recal', 'recall'],
    ['becaon', 'beacons'],
    [' BOUNDRY  training', 'boundary-training'],
    ['fit collar', 'collar-fit'],
    ['firew', 'loud-noises'],
    ['thundr', 'loud-noises'],
    ['excersise', 'exercise'],
    ['going camping', 'new-place'],
    ['mortgage', undefined],
  ])('ranks the search "%s" with %s first', (query, expectedId) => {
    expect(createArticleSearch(articles)(query).at(0)?.id).toBe(expectedId);
  });
});
