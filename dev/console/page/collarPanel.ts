import type { LogEntry } from '../../collar/device';
import type { CollarView } from '../snapshot';
import { createElement, createTimeElement, renderChildren, renderList } from './dom';

const FEEDBACK_MODE_LABELS = { normal: 'Feedback on', toneOnly: 'Tone only', off: 'Feedback off' };

function describeStimulus({ kind, intensity }: { kind: string; intensity?: number }): string {
  return intensity ? `${kind} at intensity ${intensity}` : kind;
}

function describeLogEntry(entry: LogEntry): string {
  switch (entry.type) {
    case 'fenceFeedback':
      return `Fence feedback: ${describeStimulus(entry)}`;
    case 'beaconFeedback':
      return `Beacon feedback: ${describeStimulus(entry)}`;
    case 'commandExecuted':
      return `Ran a command: ${describeStimulus(entry)}`;
    case 'commandExpired':
      return `Refused an expired command: ${describeStimulus(entry)}`;
    case 'commandRefused':
      return `Refused a command during Danger: ${describeStimulus(entry)}`;
    case 'dangerDetected':
      return `Detected danger: ${entry.feedbackLowered ? 'tone only for 10 min' : 'Danger mode is off'}`;
    case 'configAccepted':
      return `Accepted config ${entry.configVersion} with ${entry.fenceCount} ${entry.fenceCount === 1 ? 'fence' : 'fences'}`;
    case 'configRejected':
      return `Rejected config ${entry.configVersion}: ${entry.reason}`;
    case 'configErased':
      return 'Lost its config';
  }
}

function createSummary(collar: CollarView): HTMLElement[] {
  const { isConnected, feedbackMode } = collar;
  const chips: [label: string, isWarning: boolean][] = [
    [isConnected ? 'Connected' : `No link, ${collar.bufferedMessageCount} buffered`, !isConnected],
    [`Config ${collar.configVersion}`, collar.configVersion === 0],
    [FEEDBACK_MODE_LABELS[feedbackMode], feedbackMode !== 'normal'],
    [collar.motion.behavior, false],
  ];
  if (collar.isInDanger) chips.unshift(['Danger', true]);
  return chips.map(([label, isWarning]) =>
    createElement('span', { className: isWarning ? 'chip warning' : 'chip' }, label),
  );
}

export function renderCollarPanel(collar: CollarView | undefined): void {
  const { dogName = 'No dog has a collar', serial = '', log = [] } = collar ?? {};
  renderChildren('collar-title', [dogName, serial], () => [
    createElement('h2', {}, dogName),
    createElement('code', { className: 'note' }, serial),
  ]);
  renderChildren('summary', collar, () => (collar ? createSummary(collar) : []));
  renderList('log', log, 'Nothing yet.', (entry) => [
    createTimeElement(entry.ts),
    describeLogEntry(entry),
  ]);
}
