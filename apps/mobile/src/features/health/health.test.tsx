import { healthRecordEndpoints } from '@roamwell/contracts/healthRecords';
import { reminderEndpoints } from '@roamwell/contracts/healthReminders';
import { addDays } from '@roamwell/domain/health';
import {
  createDaySamples,
  RAISED_REST_PLANS,
  repeatPlan,
} from '@roamwell/test/support/activityPlans';
import { createTestClock } from '@roamwell/test/support/testClock';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Text as SvgText } from 'react-native-svg';

import { createHousehold } from '@/test/household';
import { pressButton } from '@/test/pressButton';
import { renderApp } from '@/test/renderApp';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** Biscuit has 14 days whose last two have 40% more rest, and Juniper has 6 days. */
async function createScenario() {
  const { api, owner, member, addDog } = await createHousehold(createTestClock());
  const today = api.tables.clock.getNow().toISOString().slice(0, 10);
  for (const [name, plans] of Object.entries({
    Biscuit: RAISED_REST_PLANS,
    Juniper: repeatPlan(6),
  })) {
    const { id: dogId } = await addDog({ name });
    for (const [index, plan] of plans.entries()) {
      const samples = createDaySamples(addDays(today, index - plans.length), 'UTC', plan);
      api.tables.activitySamples.push(...samples.map((sample) => ({ ...sample, dogId })));
    }
  }
  const { listNotes, listWeights, getHealthReport } = healthRecordEndpoints;
  for (const endpoint of [listNotes, listWeights, reminderEndpoints.listReminders])
    api.setHandler(endpoint, () => ({ items: [] }));
  api.setHandler(getHealthReport, ({ query: { format } }) => ({
    fileName: `biscuit.${format}`,
    mimeType: `text/${format}`,
    content: `${format} content`,
  }));
  return { api, owner, member };
}

test('draws a chart whose days a screen reader can step through and open', async () => {
  const { api, owner } = await createScenario();
  renderApp(api, owner, '/health');
  const chart = await screen.findByLabelText('Rest hours chart');
  expect(chart).toHaveProp('accessibilityRole', 'adjustable');
  const runAction = (actionName) =>
    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName } });

  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320, height: 196 } } });
  expect(screen.UNSAFE_getAllByType(SvgText).map(({ props }) => props.children)).toEqual(
    expect.arrayContaining(['Hours', '0', '6', '12', '18', 'Mon', 'Sun']),
  );
  expect(chart).toHaveAccessibilityValue({ text: /6 full days, 13 h 36 min, 1 h 36 min more/ });
  runAction('decrement');
  expect(chart).toHaveAccessibilityValue({ text: /No data$/ });
  runAction('decrement');
  expect(chart).toHaveAccessibilityValue({ text: /16 h 48 min, Night 6 h · Day 10 h 48 min$/ });

  runAction('activate');
  fireEvent.press(await screen.findByLabelText('Show Timeline as a table'));
  expect(screen.getByLabelText(/4:48.PM, Activity Rest, Duration 16 h 48 min/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/Change goal/)).toBeOnTheScreen();
});

test("shows a member the linked dog's baseline progress, without the goal editor", async () => {
  const { api, member } = await createScenario();
  renderApp(api, member, `/health?dogId=${api.tables.dogs[1].id}`);
  expect(await screen.findByText('6 of 7 days')).toBeOnTheScreen();
  expect(screen.getByText('Collecting baseline')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Change goal/)).toBeNull();
});

test('shares the report as named files, and reports only real print failures', async () => {
  const { api, owner } = await createScenario();
  const printedFile = new File(Paths.cache, 'printed.pdf');
  jest.mocked(printToFileAsync).mockImplementation(async ({ html }) => {
    printedFile.write(`PDF of ${html}`);
    return printedFile;
  });
  renderApp(api, owner, '/health');
  fireEvent.press(await screen.findByText('30-day report'));

  await pressButton('Share as PDF');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  await pressButton('Share spreadsheet (CSV)');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(2));
  const sharedFiles = jest.mocked(shareAsync).mock.calls.map(([uri]) => new File(uri));
  expect(sharedFiles.map((file) => [file.name, file.textSync()])).toEqual([
    ['biscuit.pdf', 'PDF of html content'],
    ['biscuit.csv', 'csv content'],
  ]);

  jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });
  await pressButton('Print report');
  await screen.findByText(/Something went wrong/);
  jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await pressButton('Print report');
  await waitFor(() => expect(printAsync).toHaveBeenCalledTimes(2));
  await screen.findByRole('button', { name: 'Print report', disabled: false });
  expect(screen.queryByText(/Something went wrong/)).toBeNull();
});
