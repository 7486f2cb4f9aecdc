import { runScenario, scenarioArbitrary } from '@roamwell/test/support/firmwareScenarios';
import fc from 'fast-check';
import { expect, it } from 'vitest';

const PARAMETERS = { seed: 20270107, numRuns: 300 };
const MIN_SAMPLE_COUNT = 100;

const isPulse = ({ feedback }) => feedback === 'vibrate' || feedback === 'static';
const hasFeedback = ({ feedback }) => feedback !== null;

function getClearanceM({ eastM, layout }) {
  return Math.max(...layout.intervals.map(([west, east]) => Math.min(eastM - west, east - eastM)));
}

function checkScenarios(checkScenario) {
  fc.assert(fc.property(scenarioArbitrary, checkScenario), PARAMETERS);
}

/** Calls `checkFix` with each fix that `isSelected`, and the usable fixes before it. */
function checkFixes(isSelected, checkFix) {
  let sampleCount = 0;
  checkScenarios((scenario) => {
    const history = [];
    for (const fix of runScenario(scenario).fixes) {
      if (isSelected(fix, history)) {
        checkFix(fix, history);
        sampleCount += 1;
      }
      if (fix.accuracyM <= 25) history.push(fix);
    }
  });
  expect(sampleCount).toBeGreaterThan(MIN_SAMPLE_COUNT);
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
    let pulses = [];
    let insideSinceMs = null;
    for (const earlier of [...history, fix]) {
      insideSinceMs = getClearanceM(earlier) > 0 ? (insideSinceMs ?? earlier.timeMs) : null;
      if (insideSinceMs !== null && earlier.timeMs - insideSinceMs >= 60_000) pulses = [];
      if (isPulse(earlier)) pulses.push(earlier);
    }
    expect(pulses.length).toBeLessThanOrEqual(3);
    expect(fix.timeMs - pulses[0].timeMs).toBeLessThan(10_000);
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
    ).toEqual(fixes.filter(hasFeedback).map(({ timeMs, feedback }) => [timeMs, feedback]));
  });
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
