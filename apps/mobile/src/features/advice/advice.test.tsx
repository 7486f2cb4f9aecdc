import { adviceEndpoints } from '@roamwell/contracts/advice';
import { articleEndpoints } from '@roamwell/contracts/articles';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createHousehold } from '@/test/household';
import { renderApp } from '@/test/renderApp';

async function pressButton(name) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
}

test('saves a nutrition plan, then lists, renames and deletes it', async () => {
  const { api, owner, addDog } = await createHousehold();
  await addDog({ weightKg: 15 });
  const plans = [];
  api.setHandler(adviceEndpoints.listPlans, () => ({ items: plans }));
  api.setHandler(
    adviceEndpoints.createPlan,
    ({ body }) => (plans[0] = { ...body, createdAt: new Date().toISOString() }),
  );
  api.setHandler(adviceEndpoints.renamePlan, ({ body }) => Object.assign(plans[0], body));
  api.setHandler(adviceEndpoints.deletePlan, () => void plans.pop());
  renderApp(api, owner, '/advice');

  await pressButton(/Nutrition plan/);
  expect(await screen.findByText('854 kcal a day')).toBeOnTheScreen();
  await pressButton('Save');
  await screen.findByText('Open saved plan');
  await pressButton('Saved plans');
  await pressButton(/^Today/);
  await pressButton('Rename');
  fireEvent.changeText(screen.getByLabelText('Plan name'), 'Winter meals');
  await pressButton('Save');
  expect(await screen.findByRole('heading', { name: 'Winter meals' })).toBeOnTheScreen();
  await pressButton('Delete');
  await screen.findByText('Delete “Winter meals”?');
  await pressButton('Delete');
  expect(await screen.findByText('No saved plans yet')).toBeOnTheScreen();
});

test('shows the vet notice and keeps the question while the API is unreachable', async () => {
  const { api, member, addDog } = await createHousehold();
  await addDog();
  renderApp(api, member, '/advice');
  await screen.findByText('Condition check');
  api.close();

  fireEvent.changeText(screen.getByLabelText('Your question'), 'hes having a siezure');
  await screen.findByText('Call a vet now');
  await pressButton('Ask');
  expect(await screen.findByText('Advice unavailable, try again')).toBeOnTheScreen();
  expect(screen.getByText('Call a vet now')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('hes having a siezure')).toBeOnTheScreen();
});

test('opens the library from the Trainer tab, searches it and follows a link', async () => {
  const { api, owner } = await createHousehold();
  const sharedFields = { summary: '', keywords: '', updatedAt: '2027-01-01T00:00:00Z' };
  const items = [
    {
      ...sharedFields,
      id: 'recall',
      topic: 'Commands',
      title: 'Reliable recall',
      body: '1. Call **once**',
    },
    {
      ...sharedFields,
      id: 'beacons',
      topic: 'Indoors',
      title: 'Beacons',
      body: 'Read [this](/library/recall).',
    },
  ];
  api.setHandler(articleEndpoints.listArticles, () => ({ items }));
  renderApp(api, owner, '/trainer');

  await screen.findByText('Reliable recall');
  await pressButton('See all');
  fireEvent.changeText(await screen.findByLabelText('Search articles'), 'becon');
  await waitFor(() => expect(screen.getByText('1 article')).toBeOnTheScreen());
  await pressButton('Beacons');
  fireEvent.press(await screen.findByRole('link', { name: 'this' }));
  expect(await screen.findByText('once')).toBeOnTheScreen();
});
