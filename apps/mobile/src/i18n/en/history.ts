export const history = {
  title: 'Location history',
  dogTitle: 'Where {{name}} has been',
  summary: 'Replay a day and see favorite spots',
  heatLegend: 'Time spent: up to {{duration}} in one spot',
  day: {
    date: 'Date',
    previous: 'Previous day',
    next: 'Next day',
    invalid: 'Choose today or an earlier day',
  },
  empty: {
    title: 'No locations on this day',
    message: 'The collar was off, charging or without good GPS. Try another day.',
    noCollar: 'Locations are recorded while a collar is paired. Try another day.',
  },
  playback: {
    play: 'Play',
    pause: 'Pause',
    time: 'Time',
    pin: '{{name}} at this moment',
    noLocation: 'No location',
  },
} as const;
