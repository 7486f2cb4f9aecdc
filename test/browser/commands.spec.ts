import { getPosition } from '../support/coordinates';
import { connectCollar } from '../support/mqttClients';
import { createPairedDog } from '../support/records';
import { expect, expectAccessibleScreen, test } from './support/fixtures';
import { openApp } from './support/openApp';

test('Recall runs to Executed, and fails after 60 s when the collar stays silent', async ({
  page,
  server,
  owner,
}) => {
  const collar = await connectCollar(server, (await createPairedDog(server, owner)).collar);
  await collar.sendFix(getPosition(50, 50));
  const findCommand = () => collar.downlinkMessages.find((message) => message.type === 'command');
  const recallButton = page.getByRole('button', { name: 'Recall Biscuit' });
  const status = page.getByTestId('command-status');
  await openApp(page, owner);

  await recallButton.click();
  await expect(status).toContainText('Queued');
  await expect.poll(findCommand).toMatchObject({ kind: 'recall' });
  const { commandId } = findCommand()!;
  await collar.sendMessage({ type: 'commandAck', commandId, status: 'delivered' });
  await expect(status).toContainText('Delivered');
  await collar.sendMessage({ type: 'commandAck', commandId, status: 'executed' });
  await expect(status).toContainText('Executed');

  await recallButton.click();
  await expect(status).toContainText('Queued');
  server.clock.advanceTime(60_000);
  await expect(status).toContainText('Failed');
  await expect(status).toContainText('Collar unreachable');
  await expectAccessibleScreen(page);
});

test('Stay is polled without MQTT, and a command that fails offline is never sent later', async ({
  page,
  context,
  server,
  owner,
}) => {
  await page.routeWebSocket(/\/mqtt$/, (socket) => socket.close());
  const collar = await connectCollar(server, (await createPairedDog(server, owner)).collar);
  const listCommands = () =>
    collar.downlinkMessages.filter((message) => message.type === 'command');
  const recallButton = page.getByRole('button', { name: 'Recall Biscuit' });
  const status = page.getByTestId('command-status');
  await openApp(page, owner);

  await page.route(
    '/commands',
    async (route) => {
      await context.setOffline(true);
      await route.abort();
    },
    { times: 1 },
  );
  await recallButton.click();
  await expect(status).toContainText("Can't reach Roamwell");
  await expect(recallButton).toBeDisabled();

  await context.setOffline(false);
  await page.getByRole('button', { name: 'Stay, Biscuit' }).click();
  await expect(status).toContainText('Queued');
  await expect.poll(listCommands).toMatchObject([{ kind: 'stay' }]);
  const [{ commandId }] = listCommands();
  await collar.sendMessage({ type: 'commandAck', commandId, status: 'executed' });
  await expect(status).toContainText('Executed');
  expect(listCommands()).toHaveLength(1);
});
