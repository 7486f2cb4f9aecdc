import { getPosition } from '@roamwell/test/support/coordinates';
import { getTimeMs, getTimestamp } from '@roamwell/test/support/dogTracker';
import { describe, expect, it } from 'vitest';

import {
  buildTimeline,
  findIncidentClusters,
  getVetUrgency,
  isCollarSilent,
  isIncidentOpen,
  isLateIncident,
  selectIncidentTrack,
  summarizeIncident,
} from '.';

const INCIDENT = {
  startedAt: getTimestamp(0),
  endedAt: getTimestamp(600),
  endReason: 'timer',
  events: [{ ts: getTimestamp(0), speedMps: 8 }],
};

/** The Safe fence ends at x = 100. */
function createFix([timeS, x, overrides]) {
  const zone = { zoneState: x < 100 ? 'inside' : 'outside', crossedFenceName: null };
  const readings = { ...getPosition(x, 50), accuracyM: 5, speedMps: 1 };
  return { ts: getTimestamp(timeS), ...readings, ...zone, ...overrides };
}

function buildIncident(fixes, incident = INCIDENT) {
  const track = selectIncidentTrack(incident, fixes.map(createFix));
  return { ...incident, ...summarizeIncident(incident, track, getTimeMs(90)), track };
}

describe('summary', () => {
  // prettier-ignore
  it.each([
    ['never left', [[599, 50]], 'backInside', null],
    ['returned during Danger', [[10, 150], [300, 50], [599, 50]], 'backInside', 300],
    ['left again only after the end', [[10, 150], [599, 50], [601, 150]], 'backInside', 599],
    ['returned after the end', [[599, 150], [900, 50], [950, 150]], 'backInside', 900],
    ['left a second time', [[10, 150], [300, 50], [599, 150]], 'stillOutside', null],
    ['returned over 2 h after the end', [[599, 150], [7801, 50]], 'stillOutside', null],
    ['was last seen 61 s before the end', [[539, 50]], 'unknown', null],
    ['has no Safe fence', [[599, 50, { zoneState: null }]], 'unknown', null],
  ])('gives the outcome of a dog that %s', (_name, fixes, outcome, returnTimeS) => {
    const returnedAt = returnTimeS && getTimestamp(returnTimeS);
    expect(buildIncident(fixes)).toMatchObject({ outcome, returnedAt, durationS: 600 });
  });

  it('has no outcome during Danger, and lasts until now', () => {
    const incident = buildIncident([], { ...INCIDENT, endedAt: null });
    expect(incident).toMatchObject({
      outcome: null,
      durationS: 90,
      distanceM: null,
      topSpeedMps: 8,
    });
  });

  it('leaves the lead-in, inaccurate fixes and drift out of distance and speed', () => {
    const driftFixes = Array.from({ length: 500 }, (_, index) => [20 + index, 150 + (index % 4)]);
    const incident = buildIncident([
      [-20, 0, { speedMps: 15 }],
      [0, 50],
      [5, 900, { accuracyM: 60, speedMps: 80 }],
      [10, 150, { speedMps: 11 }],
      ...driftFixes,
    ]);
    expect(incident).toMatchObject({ distanceM: 100, topSpeedMps: 11 });
  });

  it('stays open for 2 h when the dog was last seen Outside, however long ago', () => {
    const incident = buildIncident([[10, 150]]);
    expect([7799, 7800].map((timeS) => isIncidentOpen(incident, getTimeMs(timeS)))).toEqual([
      true,
      false,
    ]);
    expect(isIncidentOpen(buildIncident([[599, 50]]), getTimeMs(601))).toBe(false);
  });
});

it('orders the timeline, and ends its feedback and commands at the return', () => {
  const incident = buildIncident([
    [10, 150, { crossedFenceName: 'Yard' }],
    [700, 50, { crossedFenceName: 'Yard' }],
  ]);
  const records = Object.entries({ withdrew: 800, feedback: 701, command: 650, responded: 5 }).map(
    ([type, timeS]) => ({ type, ts: getTimestamp(timeS) }),
  );
  const entryTypes = buildTimeline(incident, incident.track, records).map(({ type }) => type);
  expect(entryTypes.join(' ')).toBe('event responded crossing ended command crossing withdrew');
});

describe('clusters', () => {
  function createIncident(x, overrides = {}) {
    return {
      id: x,
      startedAt: getTimestamp(x),
      position: getPosition(x, 0),
      cause: null,
      ...overrides,
    };
  }
  const findClusters = (incidents) => findIncidentClusters(incidents, getTimeMs(1000));

  it('lists the largest first, and does not chain a row of incidents', () => {
    const clusters = findClusters([0, 25, 50, 75, 100, 500].map((x) => createIncident(x)));
    expect(clusters.map(({ incidentIds }) => incidentIds)).toEqual([
      [100, 75, 50],
      [25, 0],
    ]);
  });

  it.each([{ cause: 'falseAlarm' }, { position: null }, { startedAt: getTimestamp(-90 * 86_400) }])(
    'leaves out an incident with %o',
    (overrides) =>
      expect(findClusters([createIncident(0), createIncident(5, overrides)])).toEqual([]),
  );

  it('names a cause only when most incidents have it', () => {
    const incidents = ['animal', null, 'animal'].map((cause, x) => createIncident(x, { cause }));
    expect(findClusters(incidents)).toMatchObject([{ cause: 'animal' }]);
    expect(findClusters(incidents.slice(1))).toMatchObject([{ cause: null }]);
  });

  it('spans the antimeridian', () => {
    const incidents = [179.9999, -179.9999].map((lng, x) =>
      createIncident(x, { position: { lat: 0, lng } }),
    );
    expect(findClusters(incidents)).toMatchObject([{ radiusM: 12 }]);
  });
});

it.each([
  [[], 'monitor'],
  [['limping', 'cuts'], 'today'],
  [['limping', 'vehicleImpact'], 'emergency'],
])('rates the injury signs %j as %s', (signs, expectedUrgency) => {
  expect(getVetUrgency(signs)).toBe(expectedUrgency);
});

it.each([
  [59, false],
  [60, true],
])('judges a silence or a report delay of %i s', (timeS, expected) => {
  const startedAt = getTimestamp(0);
  expect(isCollarSilent({ lastSeenAt: startedAt }, getTimeMs(timeS))).toBe(expected);
  expect(isLateIncident({ startedAt, reportedAt: getTimestamp(timeS) })).toBe(expected);
});
