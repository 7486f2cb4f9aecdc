import { groupAlertsByDay } from './groupAlertsByDay';

const HOUSEHOLDS = [
  { id: 'chicago', timeZone: 'America/Chicago' },
  { id: 'berlin', timeZone: 'Europe/Berlin' },
];

test('keeps the newest alert first, under one heading a day, across time zones', () => {
  const alerts = [
    { householdId: 'chicago', ts: '2027-01-08T02:50:00Z' },
    { householdId: 'berlin', ts: '2027-01-08T02:40:00Z' },
    { householdId: 'berlin', ts: '2027-01-07T20:00:00Z' },
    { householdId: 'chicago', ts: '2027-01-07T19:00:00Z' },
    { householdId: 'chicago', ts: '2027-01-07T02:00:00Z' },
  ];
  expect(groupAlertsByDay(alerts, HOUSEHOLDS, Date.parse('2027-01-08T03:00:00Z'))).toMatchObject([
    { title: 'Today', data: [alerts[0], alerts[1], alerts[3]] },
    { title: 'Yesterday', data: [alerts[2], alerts[4]] },
  ]);
});
