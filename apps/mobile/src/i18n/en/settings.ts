export const settings = {
  title: 'Settings',
  account: {
    title: 'Account',
    name: 'Name',
    email: 'E-mail',
    nameTitle: 'Change your name',
    nameHint: 'Your household sees this name.',
  },
  units: {
    title: 'Units',
    metric: 'Metric',
    imperial: 'Imperial',
    hints: { metric: 'Meters, kilometers and kilograms', imperial: 'Feet, miles and pounds' },
  },
  alerts: {
    title: 'Alerts',
    openTitle: 'While Roamwell is open',
    openMessage: 'Alerts arrive on this phone as they happen.',
    closedTitle: 'While it is closed or in the background',
    closedMessage: 'Alerts reach you by e-mail only, so turn on notifications in your mail app.',
  },
  version: 'Roamwell {{version}}',
} as const;
