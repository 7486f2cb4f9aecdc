export const danger = {
  title: 'Incident',
  missingTitle: "We can't find that incident",
  headlines: {
    danger: 'Possible danger',
    outside: 'Still outside',
    restricted: 'Still in a restricted zone',
  },
  countdownCaption: 'left',
  banner: {
    label: '{{headline}}: {{name}}. Open the incident',
    dismiss: 'Hide the banner for {{name}}',
    announcement: 'Possible danger. {{name}} may be fleeing. Open the banner at the top to help.',
  },
  triggerPin: 'Where {{name}} started running',
  facts: {
    speed: 'Speed',
    updated: 'Location',
    age: '{{age}} ago',
    battery: 'Battery',
    percent: '{{percent}}%',
    duration: 'Duration',
    distance: 'Distance',
    topSpeed: 'Top speed',
    unknown: 'Unknown',
    showDistance: 'Show distance from me',
  },
  problems: {
    phoneOffline: {
      title: 'Your phone is offline',
      message: "This isn't live and Recall can't be sent. The collar works by itself.",
    },
    collarSilent: {
      title: 'Collar silent for {{duration}}',
      message: 'Start at the last location. Recall may not get through.',
    },
    weakGps: {
      title: 'Weak GPS',
      message: 'The pin may be off by {{distance}}. Search the whole circle.',
    },
    noGps: {
      title: 'No GPS location',
      message: "The collar is connected but can't see the sky. Look under cover.",
    },
    late: {
      title: 'Reported {{duration}} late',
      message: 'This began at {{time}}, when the collar had no signal.',
    },
  },
  feedback: {
    title: 'Fence feedback',
    resume: 'Resume',
    resumeHint: 'Is {{name}} safe? Resume ends danger mode now.',
    memberHint: 'Only the owner can end danger mode early.',
    states: {
      lowered: {
        chip: 'Tone-only',
        title: 'Tone-only, confirmed by the collar',
        message: "Until {{time}}, fences won't hold {{name}} back from getting away.",
      },
      notLowered: {
        chip: 'Not lowered',
        title: 'The collar reports normal feedback',
        message: 'Fences may hold {{name}} back. Recall silences them for 30 seconds.',
      },
      off: {
        chip: 'Feedback off',
        title: 'Fence feedback is off',
        message:
          'Recall and Stay turn it off for up to a minute. It is also off while paused or charging.',
      },
      lastReportedOff: {
        chip: 'Not confirmed',
        title: 'Fence feedback was last reported off',
        message: "The collar hasn't been heard from since, so it may be back on.",
      },
      resumePending: {
        chip: 'Resume pending',
        title: 'Resume not confirmed yet',
        message: "If the collar doesn't get it, danger mode ends by itself at {{time}}.",
      },
      loweredUntilInside: {
        chip: 'Tone-only',
        title: 'Tone-only until back inside',
        message: "The fence won't keep {{name}} from coming home.",
      },
      restorePending: {
        chip: 'Not confirmed',
        title: 'Normal feedback not confirmed yet',
        message: "The collar last reported tone-only. Don't rely on the fence for now.",
      },
      restored: {
        chip: 'Normal feedback',
        title: 'Fence feedback is back to normal',
        message: 'Confirmed by the collar.',
      },
    },
  },
  actions: {
    directions: 'Directions',
    share: 'Share position',
    respond: "I'm on it",
    shareMessage: 'Please help me find {{name}}. Last location ({{time}}): {{url}}',
    copied: 'Position copied. Paste it into a message.',
  },
  responders: {
    none: "Nobody has said they're on it yet",
    self: "You're on it · {{time}}",
    other: '{{name}} is on it · {{time}}',
  },
  trigger: {
    sprint: 'Sudden sprint at {{speed}}',
    sprintWithoutSpeed: 'Sudden sprint',
    heartRate: 'Heart rate {{heartRateBpm}} bpm',
    motionStress: 'Frantic movement',
    withCaveat: '{{summary}}. A chase can look the same.',
  },
  advice: {
    title: 'When you get close',
    safety: {
      title: 'Look for the threat first',
      message: 'Stay clear of traffic and other animals.',
    },
    approach: {
      title: "Don't chase or shout",
      message: 'Crouch, turn sideways and speak softly.',
    },
    leash: {
      title: 'Let them come to you',
      message: 'Toss treats, then leash slowly. A scared or hurt dog may bite.',
    },
  },
  outcomes: {
    backInside: { title: 'Back inside', message: '{{name}} came back at {{time}}.' },
    stayedInside: { title: 'Stayed inside', message: "{{name}} wasn't seen past a fence." },
    stillOutside: {
      title: 'Still outside',
      message: "{{name}} wasn't seen back in the safe area after danger mode ended.",
    },
    unknown: {
      title: 'Outcome unknown',
      message: 'There was no good location, or no fence, to tell if {{name}} was safe at the end.',
    },
    pending: {
      title: 'Danger mode has ended',
      message: "This phone hasn't heard yet where {{name}} was at the end.",
    },
  },
  report: {
    showOnMap: 'Show on map',
    cause: 'Cause: {{cause}}',
    injuryCheck: 'Injury check',
    noSignsFound: 'No signs of injury found',
  },
  review: {
    title: 'Check for injuries',
    prompt: 'As soon as you have your dog',
    instructions:
      'Fright can hide pain. Look {{name}} over from nose to tail, and tick all that apply.',
    noSigns: 'None of these',
    signs: {
      breathingTrouble: 'Trouble breathing',
      collapse: 'Collapse, seizure or pale gums',
      heavyBleeding: 'Heavy bleeding',
      vehicleImpact: 'May have been hit by a vehicle',
      swollenAbdomen: 'Swollen or hard belly',
      overheating: "Very hot, or can't stop panting",
      bite: 'Bite or puncture',
      limping: 'Limping',
      cuts: 'Cuts or torn pads',
      pain: 'Flinches when touched',
    },
    cause: 'What caused it?',
    note: 'Notes',
    notePlaceholder: 'Anything worth remembering',
    offline: "The vet advice works offline. Save when you're back online.",
  },
  causes: {
    animal: 'Another animal',
    loudNoise: 'Loud noise',
    vehicle: 'Vehicle',
    person: 'Person',
    chase: 'Chasing something',
    falseAlarm: 'False alarm',
    other: 'Something else',
  },
  replay: {
    title: 'Replay',
    subtitle: 'The route, and what happened when',
    noTrack: 'The collar sent no good location during this incident, so there is no route.',
  },
  timeline: {
    title: 'Timeline',
    crossings: {
      inside: 'Back inside {{fenceName}}',
      outside: 'Left {{fenceName}}',
      restricted: 'Entered {{fenceName}}',
    },
    feedback: { fence: 'Fence feedback: {{feedback}}', beacon: 'Beacon feedback: {{feedback}}' },
    command: '{{name}} sent {{kind}}',
    responded: '{{name}} responded',
    withdrew: '{{name}} stopped responding',
    resumed: '{{name}} tapped Resume',
    formerMember: 'A former member',
    ended: 'Danger mode ended',
    endReasons: {
      timer: 'The 10 minutes were up',
      resume: 'Ended early',
      collarRemoved: 'The collar was unpaired',
    },
  },
  history: {
    title: 'Incident history',
    subtitle: 'Replays, causes and repeat places',
    listTitle: "{{name}}'s incidents",
    topSpeed: 'up to {{speed}}',
    showOlder: 'Show earlier',
    emptyTitle: 'No scares so far',
    emptyMessage: 'If {{name}} ever bolts, the route and what happened will be kept here.',
  },
  clusters: {
    title: 'Where it keeps happening',
    count: '{{count}} incidents started here',
    latest: 'Latest: {{time}}',
    cause: 'Usual cause: {{cause}}',
    advice: 'Look around this spot, or draw a Restricted fence to keep {{name}} away from it.',
    repeatTitle: '{{count}} incidents started at this spot',
  },
  settings: {
    title: 'Danger mode',
    toggle: 'Lower fences in danger',
    on: 'If {{name}} bolts in fright, fences go tone-only for 10 minutes and you get an alert.',
    off: "Fences keep their usual feedback if {{name}} bolts, and there's no Danger alert.",
    confirmations: {
      on: 'Turned on in the collar',
      off: 'Turned off in the collar',
      turningOn: 'On once the collar confirms',
      turningOff: 'Off once the collar confirms',
      syncing: 'Set to on, collar still syncing',
      noCollar: 'Starts once a collar is paired',
    },
    turnOff: {
      title: 'Turn off danger mode?',
      message:
        'If {{name}} has to flee, the fence will give its usual feedback and nobody gets a Danger alert.',
      confirm: 'Turn off',
    },
    explanationTitle: 'How it works',
    steps: {
      detect: {
        title: 'The collar notices panic',
        message:
          'It takes a sudden sprint together with a racing heart or frantic movement. A sprint alone does nothing.',
      },
      lower: {
        title: 'Fences step aside',
        message:
          'For 10 minutes they give only a tone, so your dog can get away. This needs no signal.',
      },
      alert: {
        title: 'Your household is told',
        message: 'As soon as the collar has signal, everyone gets an alert and the live location.',
      },
      restore: {
        title: 'The way home stays open',
        message:
          'Normal feedback returns after the 10 minutes or Resume, and only once your dog is back inside.',
      },
    },
  },
} as const;
