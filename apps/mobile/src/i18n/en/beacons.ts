export const beacons = {
  title: 'Beacons',
  add: 'Add beacon',
  edit: 'Edit beacon',
  modes: { keepAway: 'Keep away', keepClose: 'Keep close' },
  summary: '{{mode}} · {{radius}}',
  empty: {
    title: 'No beacons yet',
    owner:
      'A beacon works indoors and in spots too small for a fence. It keeps your dog away from the bins, or close to a campsite.',
    member: 'Beacons that the household owner adds are listed here.',
  },
  sync: {
    pending: 'Syncing to beacon…',
    pendingDetail: 'Not confirmed yet. A collar has to be near the beacon.',
    unheardDetail:
      'No collar has found {{serial}} yet. Bring one near it, and check the serial number.',
    noCollarDetail: 'This beacon starts working once a collar is paired.',
  },
  form: {
    serial: 'Serial number',
    serialHint: 'The letters and digits printed on the beacon.',
    name: 'Name',
    namePlaceholder: 'Where it is, or what it guards',
    mode: 'Mode',
    modeHints: {
      keepAway: 'Each dog gets its fence feedback inside the radius.',
      keepClose: 'Each dog gets its fence feedback outside the radius.',
    },
    radius: 'Radius',
    saved: 'Beacon saved',
  },
  deletion: {
    action: 'Delete beacon',
    title: 'Delete {{name}}?',
    message: 'Each collar stops giving feedback at this beacon once it confirms the change.',
    done: 'Beacon deleted',
  },
  missing: {
    title: "We can't find that beacon",
    action: 'Show all beacons',
  },
} as const;
