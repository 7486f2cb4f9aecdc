export const shell = {
  tabs: { map: 'Map', health: 'Health', trainer: 'Trainer', advice: 'Advice', more: 'More' },
  openProfile: 'Your profile',
  chooseDate: 'Choose a date',
  pageTitle: '{{title}} · Roamwell',
  roles: { owner: 'Household owner', member: 'Household member' },
  tiles: {
    title: 'Manage',
    fences: { title: 'Fences', subtitle: 'Safe and restricted areas' },
    beacons: { title: 'Beacons', subtitle: 'Indoors and small areas' },
    library: { title: 'Library', subtitle: 'Training guides' },
    household: { title: 'Household', subtitle: 'People and invites' },
    settings: { title: 'Settings', subtitle: 'Account, units and alerts' },
  },
  notFound: {
    title: "We can't find that page",
    message: "The link may be out of date, or the page isn't here any more.",
    action: 'Back to Roamwell',
  },
  crash: {
    title: 'Something went wrong',
    message:
      'Roamwell hit a problem on this screen. Fences that are already on a collar keep working.',
  },
} as const;
