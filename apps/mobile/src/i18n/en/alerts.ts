export const alerts = {
  title: 'Alerts',
  bellWithUnread: 'Alerts, {{count}} unread',
  unread: 'Unread',
  markAllRead: 'Mark all read',
  today: 'Today',
  yesterday: 'Yesterday',
  cameBack: 'Came back at {{time}}, after {{duration}}',
  messageWithReturn: '{{message}} Came back after {{duration}}.',
  showOlder: 'Show earlier alerts',
  view: 'View',
  offlineMessage: "New alerts can't reach this phone. These are the last ones it received.",
  empty: {
    title: 'All quiet',
    message:
      "You'll hear from us if a dog leaves a fence, or a collar goes offline or runs low on battery.",
    action: 'Go to the map',
  },
  permission: {
    title: 'Notifications are off',
    message: 'Turn them on to hear right away when a dog gets out.',
    browserMessage:
      "Allow them for this site in your browser's settings to hear right away when a dog gets out.",
    request: 'Turn on',
    openSettings: 'Open Settings',
  },
  dangerChannelName: 'Danger alerts',
  channelName: 'Dog alerts',
} as const;
