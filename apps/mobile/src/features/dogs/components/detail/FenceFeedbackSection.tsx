import type { Dog } from '@roamwell/contracts/dogs';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Section } from '@/src/components/layout/Section';
import { Card } from '@/src/components/ui/Card';
import { Chip } from '@/src/components/ui/Chip';
import { ListRow } from '@/src/components/ui/ListRow';
import { useHousehold } from '@/src/features/household/hooks/useAccount';
import { spacing } from '@/src/theme';

import { describeFeedback } from '../../utils/describeFeedback';
import { FenceFeedbackSheet } from './FenceFeedbackSheet';

type Props = { dog: Dog };

function ConfirmationChip({ dog: { collarSync } }: Props): ReactElement {
  const { t } = useTranslation('dogs');
  if (!collarSync)
    return <Chip icon="link-outline" label={t('feedback.noCollar')} tone="neutral" />;
  if (collarSync.pendingChanges.includes('fenceFeedback'))
    return <Chip icon="time-outline" label={t('feedback.unconfirmed')} tone="warning" />;
  // A new collar lists no change for the default feedback, although it has confirmed nothing.
  return collarSync.state === 'pending' ? (
    <Chip icon="time-outline" label={t('collar.syncStates.pending')} tone="neutral" />
  ) : (
    <Chip icon="checkmark-circle-outline" label={t('feedback.confirmed')} tone="safe" />
  );
}

export function FenceFeedbackSection({ dog }: Props): ReactElement {
  const { t } = useTranslation('dogs');
  const { role } = useHousehold(dog.householdId);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Section title={t('feedback.title')}>
      <Card style={styles.card}>
        <ListRow
          {...describeFeedback(dog.fenceFeedback)}
          onPress={role === 'owner' ? () => setIsEditing(true) : undefined}
          subtitle={t(`feedback.descriptions.${dog.fenceFeedback.kind}`)}
        />
        <ConfirmationChip dog={dog} />
      </Card>
      {isEditing && <FenceFeedbackSheet dog={dog} onClose={() => setIsEditing(false)} />}
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingTop: spacing.xs } });
