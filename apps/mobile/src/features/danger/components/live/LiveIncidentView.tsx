import type { AlertKind } from '@roamwell/contracts/alerts';
import type { Dog } from '@roamwell/contracts/dogs';
import type { Incident } from '@roamwell/contracts/incidents';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Screen } from '@/src/components/layout/Screen';
import { Section } from '@/src/components/layout/Section';
import { ListCard } from '@/src/components/ui/Card';
import { IconText } from '@/src/components/ui/IconText';
import { ListRow } from '@/src/components/ui/ListRow';
import {
  useToastSuppression,
  ZONE_ALERT_KINDS,
} from '@/src/features/alerts/hooks/useToastSuppression';
import { QuickCommands } from '@/src/features/commands/components/QuickCommands';
import { useAccount, useHousehold } from '@/src/features/household/hooks/useAccount';
import { spacing } from '@/src/theme';
import { formatTime } from '@/src/utils/formatTime';

import { describeEvent } from '../../utils/describeIncident';
import { getFeedbackState, type LiveIncident } from '../../utils/liveIncident';
import { FeedbackNotice } from '../FeedbackStatus';
import { LateNotice } from '../LateNotice';
import { FollowingMap } from './FollowingMap';
import { LiveFacts } from './LiveFacts';
import { LiveHeader } from './LiveHeader';
import { ResponseActions } from './ResponseActions';
import { ResumeControl } from './ResumeControl';

/** The screen shows these itself, and their toasts would cover its map. */
const DISPLAYED_ALERT_KINDS: AlertKind[] = ['danger', ...ZONE_ALERT_KINDS];

const ADVICE_ITEMS = [
  { key: 'safety', icon: 'eye-outline' },
  { key: 'approach', icon: 'hand-left-outline' },
  { key: 'leash', icon: 'paw-outline' },
] as const;

function TriggerLine({ incident: { events } }: { incident: Incident }): ReactElement {
  const { t } = useTranslation('danger');
  const { units } = useAccount().user;
  const { timeZone } = useHousehold();
  const event = events[events.length - 1];
  const { icon, title, subtitle } = describeEvent(event, units);
  const summary = [formatTime(event.ts, timeZone), title, subtitle].filter(Boolean).join(' · ');
  return <IconText icon={icon} text={t('trigger.withCaveat', { summary })} />;
}

function AdviceSection({ incidentId }: { incidentId: string }): ReactElement {
  const { t } = useTranslation('danger');
  return (
    <Section title={t('advice.title')}>
      <ListCard>
        {ADVICE_ITEMS.map(({ key, icon }) => (
          <ListRow
            icon={icon}
            key={key}
            subtitle={t(`advice.${key}.message`)}
            title={t(`advice.${key}.title`)}
            tone="accent"
          />
        ))}
        <ListRow
          icon="medkit-outline"
          onPress={() => router.push(`/incidents/${incidentId}/review`)}
          subtitle={t('review.prompt')}
          title={t('review.title')}
        />
      </ListCard>
    </Section>
  );
}

type Props = {
  dog: Dog;
  liveIncident: LiveIncident;
  /** Undefined until it loads, which the map, the facts and Recall do not wait for. */
  incident: Incident | undefined;
  nowMs: number;
};

export function LiveIncidentView({ dog, liveIncident, incident, nowMs }: Props): ReactElement {
  const { t } = useTranslation('danger');
  const { incidentId, eventId, endsAt, phase } = liveIncident;
  const feedbackState = getFeedbackState(dog, liveIncident, nowMs);
  useToastSuppression(dog.id, DISPLAYED_ALERT_KINDS);

  return (
    <Screen
      footer={<QuickCommands dogId={dog.id} />}
      header={<LiveHeader dogName={dog.name} liveIncident={liveIncident} />}
      isScrollable={false}
    >
      <FollowingMap dog={dog} incident={incident} />
      <ScrollView contentContainerStyle={styles.content} tabIndex={0}>
        <LiveFacts dog={dog} feedbackState={feedbackState} nowMs={nowMs} />
        <ResponseActions dog={dog} incident={incident} incidentId={incidentId} />
        {incident && <LateNotice incident={incident} />}
        {incident && <TriggerLine incident={incident} />}
        <Section title={t('feedback.title')}>
          <FeedbackNotice dog={dog} endsAt={endsAt} state={feedbackState} />
          {phase === 'danger' && <ResumeControl dog={dog} eventId={eventId} />}
        </Section>
        <AdviceSection incidentId={incidentId} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
});
