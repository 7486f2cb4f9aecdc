import { runScenario, scenarioArbitrary } from '@roamwell/test/support/firmwareScenarios';
import fc from 'fast-check';
import { expect, it } from 'vitest';

const PARAMETERS = { seed: 20270107, numRuns: 300 };
const MIN_SAMPLE_COUNT = 100;

const isPulse = ({ feedback }) => feedback === 'vibrate' || feedback === 'static';
const isBeaconPulse = ({ beaconFeedback }) => isPulse({ feedback: beaconFeedback });
const hasBeaconFeedback = ({ beaconFeedback }) => beaconFeedback !== null;
const hasFeedback = ({ feedback }) => feedback !== null;

function getClearanceM({ eastM, layout }) {
  return Math.max(...layout.intervals.map(([west, east]) => Math.min(eastM - west, east - eastM)));
}

function getBeaconClearanceM({ eastM, beaconLayout }) {
  return getClearanceM({ eastM, layout: beaconLayout });
}

function checkScenarios(checkScenario) {
  fc.assert(fc.property(scenarioArbitrary, checkScenario), PARAMETERS);
}

/** Calls `checkFix` with each fix that `isSelected`, and the earlier ones within `maxAccuracyM`. */
function checkFixes(isSelected, checkFix, maxAccuracyM = 25) {
  let sampleCount = 0;
  checkScenarios((scenario) => {
    const history = [];
    for (const fix of runScenario(scenario).fixes) {
      if (isSelected(fix, history)) {
        checkFix(fix, history);
        sampleCount += 1;
      }
      if (fix.accuracyM <= maxAccuracyM) history.push(fix);
    }
  });
  expect(sampleCount).toBeGreaterThan(MIN_SAMPLE_COUNT);
}

/** The pulses since the last 60 s on the permitted side are at most three, within 10 s. */
function expectOneBurst(fixes, hasPulse, getSideClearanceM) {
  let pulses = [];
  let permittedSinceMs = null;
  for (const fix of fixes) {
    permittedSinceMs = getSideClearanceM(fix) > 0 ? (permittedSinceMs ?? fix.timeMs) : null;
    if (permittedSinceMs !== null && fix.timeMs - permittedSinceMs >= 60_000) pulses = [];
    if (hasPulse(fix)) pulses.push(fix);
  }
  expect(pulses.length).toBeLessThanOrEqual(3);
  expect(pulses.at(-1).timeMs - pulses[0].timeMs).toBeLessThan(10_000);
}

it('rule 1: gives no feedback more than 3 m inside the permitted area', () => {
  checkFixes(hasFeedback, (fix) => expect(getClearanceM(fix)).toBeLessThanOrEqual(3));
});

it('rule 1: always warns a dog that walks from the interior into the warning band', () => {
  const isEnteringBand = (fix, history) => {
    const previousFix = history.at(-1);
    return (
      previousFix?.layout === fix.layout &&
      previousFix.pausedUntilMs === fix.pausedUntilMs &&
      previousFix.interruptionCount === fix.interruptionCount &&
      !previousFix.isSuppressed &&
      getClearanceM(previousFix) > 3 &&
      getClearanceM(fix) < 3 &&
      (getClearanceM(fix) > 0 || fix.timeMs - previousFix.timeMs <= 10_000) &&
      fix.accuracyM <= 25 &&
      fix.activityState !== 'rest'
    );
  };
  checkFixes(isEnteringBand, (fix) => expect(fix.feedback).toBe('tone'));
});

it('rule 1: pulses only with the configured kind, past the boundary by more than the accuracy', () => {
  checkFixes(isPulse, (fix) => {
    expect(-getClearanceM(fix)).toBeGreaterThan(fix.accuracyM);
    expect(fix.feedback).toBe(fix.kind);
  });
});

it('rule 1: pulses only within 10 s of a warning tone', () => {
  checkFixes(isPulse, (fix, history) => {
    const toneFix = history.findLast(({ feedback }) => feedback === 'tone');
    expect(fix.timeMs - toneFix.timeMs).toBeLessThanOrEqual(10_000);
  });
});

it('rule 2: gives no feedback past the boundary on the first fix after a 10 s gap', () => {
  const isAfterGap = (fix, history) =>
    getClearanceM(fix) < 0 && fix.timeMs - history.at(-1)?.timeMs > 10_000;
  checkFixes(isAfterGap, (fix) => expect(fix.feedback).toBeNull());
});

it('rule 2: needs a fix on the permitted side after any edit, reboot or timer', () => {
  checkFixes(hasFeedback, (fix, history) => {
    const { intervals } = fix.layout;
    const [west, east] = [intervals[0][0], intervals.at(-1)[1]];
    const isAtSafeBoundary = fix.eastM < west + 3 || fix.eastM > east - 3;
    const hasBoundary = ({ layout }) =>
      isAtSafeBoundary ? layout.intervals.at(-1)[1] === east : layout === fix.layout;
    const isPermitted = ({ eastM }) =>
      isAtSafeBoundary ? eastM > west && eastM < east : eastM < 40 || eastM > 80;
    const disarmIndex = history.findLastIndex(
      (earlier) =>
        earlier.isSuppressed ||
        earlier.interruptionCount !== fix.interruptionCount ||
        !hasBoundary(earlier),
    );
    expect(history.slice(disarmIndex + 1).some(isPermitted)).toBe(true);
  });
});

it('rule 3: gives no feedback to a dog that is moving back', () => {
  checkFixes(hasFeedback, (fix, history) => {
    const previousClearanceM = getClearanceM({ ...fix, eastM: history.at(-1).eastM });
    expect(getClearanceM(fix)).toBeLessThan(previousClearanceM);
  });
});

it('rule 4: gives at most three pulses, within 10 s, until the dog has been inside for 60 s', () => {
  checkFixes(isPulse, (fix, history) => {
    expectOneBurst([...history, fix], isPulse, getClearanceM);
  });
});

it('rule 5: gives no feedback on a weak fix, at rest, paused, charging, or during Recall or Stay', () => {
  checkFixes(hasFeedback, (fix) => {
    expect(fix.accuracyM).toBeLessThanOrEqual(25);
    expect(fix.activityState).not.toBe('rest');
    expect(fix.isSuppressed).toBe(false);
  });
});

it('rule 6: runs each unexpired command once, and no expired command', () => {
  checkScenarios((scenario) => {
    const { commands, events, uplinks } = runScenario(scenario);
    expect(events.filter(({ type }) => type === 'commandExecuted').map(({ kind }) => kind)).toEqual(
      commands.filter(({ isExpired }) => !isExpired).map(({ kind }) => kind),
    );
    for (const { commandId, isExpired } of commands) {
      expect(
        uplinks.filter((ack) => ack.commandId === commandId).map(({ status }) => status),
      ).toEqual(isExpired ? ['failed'] : ['delivered', 'executed']);
    }
  });
});

it('rule 7: delivers every fix in order and every feedback, whenever PUBACKs arrive', () => {
  const listFixTimes = (uplinks) =>
    uplinks
      .flatMap((message) => (message.type === 'fix' ? message : (message.fixes ?? [])))
      .map(({ ts }) => ts);
  checkScenarios((scenario) => {
    const { fixes, uplinks } = runScenario(scenario);
    const offlineRun = runScenario(scenario.filter(({ type }) => type !== 'acknowledge'));

    expect(listFixTimes(uplinks)).toEqual([...new Set(listFixTimes(offlineRun.uplinks))].sort());
    expect(
      uplinks
        .filter(({ type }) => type === 'feedback')
        .map(({ ts, kind }) => [Date.parse(ts), kind]),
    ).toEqual(
      fixes.flatMap(({ timeMs, feedback, beaconFeedback }) =>
        [feedback, beaconFeedback].filter(Boolean).map((kind) => [timeMs, kind]),
      ),
    );
  });
});

/** Beacon ranging does not use GPS, so every fix counts. */
const checkScans = (isSelected, checkScan) => checkFixes(isSelected, checkScan, Infinity);

const isUninterrupted = (earlier, scan) =>
  earlier?.beaconLayout === scan.beaconLayout &&
  earlier.interruptionCount === scan.interruptionCount &&
  !earlier.isSuppressed;

it('beacons: always warns a dog that crosses the radius, whatever the GPS accuracy', () => {
  const isCrossing = (scan, history) =>
    isUninterrupted(history.at(-1), scan) &&
    getBeaconClearanceM(history.at(-1)) > 0 &&
    getBeaconClearanceM(scan) < 0 &&
    !history.at(-1).hasLostBeacon &&
    !scan.hasLostBeacon &&
    scan.timeMs - history.at(-1).timeMs <= 10_000 &&
    scan.activityState !== 'rest';
  checkScans(isCrossing, (scan) => expect(scan.beaconFeedback).toBe('tone'));
});

it('beacons: needs a scan on the permitted side after any edit, reboot or timer', () => {
  checkScans(hasBeaconFeedback, (scan, history) => {
    const armedScans = history.slice(
      history.findLastIndex((earlier) => !isUninterrupted(earlier, scan)) + 1,
    );
    expect(armedScans.some((earlier) => getBeaconClearanceM(earlier) > 0)).toBe(true);
  });
});

it('beacons: gives feedback only past the radius, to a dog that is moving further past it', () => {
  checkScans(hasBeaconFeedback, (scan, history) => {
    expect(getBeaconClearanceM(scan)).toBeLessThan(
      Math.min(0, getBeaconClearanceM(history.at(-1))),
    );
    expect(scan.timeMs - history.at(-1).timeMs).toBeLessThanOrEqual(10_000);
    expect(['tone', scan.kind]).toContain(scan.beaconFeedback);
  });
});

it('beacons: gives no feedback with a lost signal, at rest, paused, charging, or during Recall or Stay', () => {
  checkScans(hasBeaconFeedback, (scan) => {
    expect(scan).toMatchObject({ hasLostBeacon: false, isSuppressed: false });
    expect(scan.activityState).not.toBe('rest');
  });
});

it('beacons: gives at most three pulses, within 10 s, until 60 s on the permitted side', () => {
  const getMode = ({ beaconLayout }) => beaconLayout.beacons[0]?.mode;
  checkScans(isBeaconPulse, (scan, history) => {
    const scans = [...history, scan].filter(
      (earlier) =>
        getMode(earlier) === getMode(scan) &&
        (!earlier.hasLostBeacon || getBeaconClearanceM(earlier) > 0),
    );
    expectOneBurst(scans, isBeaconPulse, getBeaconClearanceM);
  });
});

it('beacons: shares one burst a minute with the fences', () => {
  const listPulseTimesMs = (scan) =>
    [isPulse(scan), isBeaconPulse(scan)].filter(Boolean).map(() => scan.timeMs);
  checkScans(
    (scan) => listPulseTimesMs(scan).length > 0,
    (scan, history) => {
      const timesMs = [...history, scan]
        .flatMap(listPulseTimesMs)
        .filter((timeMs) => scan.timeMs - timeMs < 60_000);
      expect(new Set(timesMs).size).toBe(timesMs.length);
      expect(timesMs.length).toBeLessThanOrEqual(3);
      expect(scan.timeMs - timesMs[0]).toBeLessThan(10_000);
    },
  );
});

it('changes nothing when downlinks are redelivered', () => {
  const listDistinctMessages = (uplinks) =>
    [
      ...new Set(
        uplinks
          .filter(({ type }) => !type.startsWith('fix'))
          .map((message) => JSON.stringify(message)),
      ),
    ].sort();
  checkScenarios((scenario) => {
    // A repeated configAck uses up a PUBACK, so both runs acknowledge the whole buffer each time.
    const inputs = scenario.map((input) => ({ ...input, messageCount: Infinity }));
    const actual = runScenario(inputs);
    const expected = runScenario(inputs.filter(({ type }) => type !== 'redeliver'));

    expect(actual.events).toEqual(expected.events);
    expect(listDistinctMessages(actual.uplinks)).toEqual(listDistinctMessages(expected.uplinks));
  });
});
