import type { Alert, AlertContent, DogAlertKind } from '@roamwell/contracts/alerts';
import { buildReminderText } from '@roamwell/domain/health';
import { CRITICAL_BATTERY_PCT } from '@roamwell/domain/tracking';
import { DateTime } from 'luxon';

import type { AlertSubject } from '../../repositories/alerts';

type AlertText = Pick<Alert, 'title' | 'message'>;
type ContentByKind = { [Kind in DogAlertKind]: Extract<AlertContent, { kind: Kind }> };

type TextContext = {
  dogName: string;
  /** "3:42 PM" in the household's time zone, or "3:42 PM on Jan 6" for another day. */
  formatTime: (timestamp: string) => string;
};

type AlertKindDefinition<Kind extends DogAlertKind> = {
  /** An urgent alert goes by e-mail when it stays unopened, even after a confirmed push. */
  isUrgent: boolean;
  buildText: (content: ContentByKind[Kind], context: TextContext) => AlertText;
};

const TONE_ONLY_NOTICE = 'Fences stay tone-only until your dog is back inside.';

function buildPastText({ title, message }: AlertText): AlertText {
  return {
    title: `${title} earlier`,
    message: `${message} The collar could only report it later.`,
  };
}

const ALERT_KINDS: { [Kind in DogAlertKind]: AlertKindDefinition<Kind> } = {
  fenceExit: {
    isUrgent: true,
    buildText({ ts, payload }, { dogName, formatTime }) {
      const fenceName = payload.fenceName ?? 'the safe area';
      if (payload.cause === 'dangerEnded') {
        return {
          title: `Still outside: ${dogName}`,
          message: `Danger mode has ended, and ${dogName} was last seen outside ${fenceName}. ${TONE_ONLY_NOTICE}`,
        };
      }
      if (payload.cause !== 'movement') {
        return {
          title: `${dogName} is outside the safe area`,
          message:
            payload.cause === 'fenceChanged'
              ? `A fence changed, and ${dogName}'s last position is now outside it.`
              : `The fence pause ended while ${dogName} was still outside.`,
        };
      }
      const text = {
        title: `${dogName} left ${fenceName}`,
        message: `Seen past the fence at ${formatTime(ts)}.`,
      };
      return payload.isPast ? buildPastText(text) : text;
    },
  },
  restrictedEntry: {
    isUrgent: true,
    buildText({ ts, payload }, { dogName, formatTime }) {
      const fenceName = payload.fenceName ?? 'a restricted zone';
      if (payload.cause === 'dangerEnded') {
        return {
          title: `Still in a restricted zone: ${dogName}`,
          message: `Danger mode has ended, and ${dogName} was last seen in ${fenceName}. ${TONE_ONLY_NOTICE}`,
        };
      }
      if (payload.cause !== 'movement') {
        return {
          title: `${dogName} is in a restricted zone`,
          message:
            payload.cause === 'fenceChanged'
              ? `A fence changed, and ${dogName}'s last position is now in ${fenceName}.`
              : `The fence pause ended while ${dogName} was still in ${fenceName}.`,
        };
      }
      const text = {
        title: `${dogName} entered ${fenceName}`,
        message: `Seen in this restricted zone at ${formatTime(ts)}.`,
      };
      return payload.isPast ? buildPastText(text) : text;
    },
  },
  danger: {
    isUrgent: true,
    buildText: ({ ts, payload }, { dogName, formatTime }) =>
      payload.isPast
        ? buildPastText({
            title: `Possible danger: ${dogName} bolted`,
            message: `A sudden sprint with signs of stress at ${formatTime(ts)}.`,
          })
        : {
            title: `Possible danger: ${dogName} bolted${payload.isFirstEvent ? '' : ' again'}`,
            message: `A sudden sprint with signs of stress at ${formatTime(ts)}. Fences are tone-only until ${formatTime(payload.endsAt)}, so ${dogName} can get away.`,
          },
  },
  health: {
    isUrgent: false,
    buildText({ payload }, { dogName }) {
      const { title, message } = buildReminderText(payload, dogName);
      // Late samples can raise a reminder weeks after its days, so the alert's own time misleads.
      const dates = payload.evidence.days.map(({ date }) =>
        DateTime.fromISO(date, { zone: 'utc', locale: 'en-US' }).toFormat('MMM d'),
      );
      const period = dates.length > 1 ? `${dates[0]} – ${dates.at(-1)}` : dates[0];
      return { title, message: `${period}: ${message}` };
    },
  },
  lowBattery: {
    isUrgent: false,
    buildText: ({ payload }, { dogName }) =>
      payload.thresholdPct <= CRITICAL_BATTERY_PCT
        ? {
            title: `${dogName}'s collar is almost out of battery`,
            message: `${payload.batteryPct}% left. Charge it now: tracking and fences stop when it runs out.`,
          }
        : {
            title: `${dogName}'s collar battery is low`,
            message: `${payload.batteryPct}% left. Charge it soon to keep tracking and fences working.`,
          },
  },
  offline: {
    isUrgent: false,
    buildText: ({ payload }, { dogName, formatTime }) =>
      payload.cause === 'noContact'
        ? {
            title: `${dogName}'s collar went offline`,
            message: `No signal since ${formatTime(payload.since)}. You won't get fence alerts until it reconnects.`,
          }
        : {
            title: `${dogName}'s collar lost its position`,
            message: `It's connected, but has had no GPS position since ${formatTime(payload.since)}. Fences can't work without one.`,
          },
  },
};

export function isUrgentAlert(kind: DogAlertKind): boolean {
  return ALERT_KINDS[kind].isUrgent;
}

/** Omits the date when `timestamp` is on the same local day as `now`. */
export function formatLocalTime(timestamp: string, timeZone: string, now: Date): string {
  const time = DateTime.fromISO(timestamp, { zone: timeZone, locale: 'en-US' });
  const isToday = time.hasSame(DateTime.fromJSDate(now, { zone: timeZone }), 'day');
  return time.toFormat(isToday ? 'h:mm a' : "h:mm a 'on' MMM d");
}

export function buildAlertText<Kind extends DogAlertKind>(
  content: ContentByKind[Kind] & { kind: Kind },
  { dogName, timeZone }: AlertSubject,
  now: Date,
): AlertText {
  const definition: AlertKindDefinition<Kind> = ALERT_KINDS[content.kind as Kind];
  return definition.buildText(content, {
    dogName,
    formatTime: (timestamp) => formatLocalTime(timestamp, timeZone, now),
  });
}
