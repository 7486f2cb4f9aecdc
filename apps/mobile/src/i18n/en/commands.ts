export const commands = {
  kinds: { recall: 'Recall', stay: 'Stay', tone: 'Tone', vibrate: 'Vibrate', static: 'Static' },
  statuses: { queued: 'Queued', delivered: 'Delivered', executed: 'Executed', failed: 'Failed' },
  details: {
    queued: 'Reaching the collar…',
    delivered: 'The collar has it…',
    executed: 'The collar confirmed it',
    unknown: "Result unknown while you're offline",
  },
  heading: '{{kind}} · {{time}}',
  recallDog: 'Recall {{name}}',
  stayDog: 'Stay, {{name}}',
  offline: "Commands are off until you're back online",
  noCollar: 'Commands need a paired collar',
} as const;
