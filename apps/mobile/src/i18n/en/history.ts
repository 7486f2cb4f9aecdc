export const history = {
  playback: {
    play: 'Play',
    pause: 'Pause',
    time: 'Time',
    pin: '{{name}} at this moment',
    noLocation: 'No location',
  },
} as const;
