import { getCommandTopic } from '@roamwell/contracts/topics';
import { fireEvent, screen } from '@testing-library/react-native';

import { createHousehold } from '@/test/household';
import { pressButton } from '@/test/pressButton';
import { publishMessage, renderApp } from '@/test/renderApp';

test('sends Static above 5 only after a confirmation, then follows its status', async () => {
  const { api, owner, addDog } = await createHousehold();
  const dog = await addDog();
  renderApp(api, owner, '/trainer');

  fireEvent.press(await screen.findByRole('radio', { name: 'Vibrate' }));
  fireEvent(screen.getByLabelText('Intensity'), 'valueChange', 9);
  fireEvent.press(screen.getByRole('radio', { name: 'Static' }));
  expect(screen.getByLabelText('Intensity').props.value).toBe(1);
  fireEvent(screen.getByLabelText('Intensity'), 'valueChange', 6);
  await pressButton('Send Static');
  expect(api.tables.commands).toEqual([]);
  await pressButton('Use Static at 6');

  await screen.findAllByText('Queued');
  expect(api.tables.commands).toMatchObject([{ kind: 'static', intensity: 6 }]);
  await publishMessage(getCommandTopic(dog.collarId), {
    ...api.tables.commands[0],
    status: 'executed',
    revision: 9,
  });
  await screen.findByText('The collar confirmed it');
});

test('refuses Static for a small dog, with the reason', async () => {
  const { api, owner, addDog } = await createHousehold();
  await addDog({ weightKg: 3 });
  renderApp(api, owner, '/trainer');

  await screen.findByText(/under 3.6 kg/);
  expect(screen.getByRole('radio', { name: 'Static' })).toBeDisabled();
});

test('offers a member only Recall and Stay', async () => {
  const { api, member, addDog } = await createHousehold();
  await addDog();
  renderApp(api, member, '/trainer');

  fireEvent.press(await screen.findByRole('radio', { name: 'Stay' }));
  expect(screen.queryByRole('radio', { name: /Tone|Vibrate|Static/ })).toBeNull();
  await pressButton('Send Stay');
  await screen.findByText(/^You · /);
  expect(api.tables.commands).toMatchObject([{ kind: 'stay', intensity: null }]);
});
