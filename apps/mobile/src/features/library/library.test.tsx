import { articleEndpoints } from '@roamwell/contracts/articles';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createHousehold } from '@/test/household';
import { pressButton } from '@/test/pressButton';
import { renderApp } from '@/test/renderApp';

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
