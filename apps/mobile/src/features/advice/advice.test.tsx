import { adviceEndpoints } from '@roamwell/contracts/advice';
import { fireEvent, screen } from '@testing-library/react-native';

import { createHousehold } from '@/test/household';
import { renderApp } from '@/test/renderApp';

async function pressLastButton(name) {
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

  await pressLastButton(/Nutrition plan/);
  expect(await screen.findByText('854 kcal a day')).toBeOnTheScreen();
  await pressLastButton('Save');
  await screen.findByText('Open saved plan');
  await pressLastButton('Saved plans');
  await pressLastButton(/^Today/);
  await pressLastButton('Rename');
  fireEvent.changeText(screen.getByLabelText('Plan name'), 'Winter meals');
  await pressLastButton('Save');
  expect(await screen.findByRole('heading', { name: 'Winter meals' })).toBeOnTheScreen();
  await pressLastButton('Delete');
  await screen.findByText('Delete “Winter meals”?');
  await pressLastButton('Delete');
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
  await pressLastButton('Ask');
  expect(await screen.findByText('Advice unavailable, try again')).toBeOnTheScreen();
  expect(screen.getByText('Call a vet now')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('hes having a siezure')).toBeOnTheScreen();
});
