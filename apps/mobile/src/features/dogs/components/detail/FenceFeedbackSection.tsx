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
import { getSettingConfirmation } from '../../utils/getSettingConfirmation';
import { FenceFeedbackSheet } from './FenceFeedbackSheet';

const CONFIRMATION_CHIPS = {
  noCollar: { icon: 'link-outline', labelKey: 'feedback.noCollar', tone: 'neutral' },
  unconfirmed: { icon: 'time-outline', labelKey: 'feedback.unconfirmed', tone: 'warning' },
  syncing: { icon: 'time-outline', labelKey: 'collar.syncStates.pending', tone: 'neutral' },
  confirmed: { icon: 'checkmark-circle-outline', labelKey: 'feedback.confirmed', tone: 'safe' },
} as const;

type Props = { dog: Dog };

function ConfirmationChip({ dog: { collarSync } }: Props): ReactElement {
  const { t } = useTranslation('dogs');
  const { labelKey, ...appearance } =
    CONFIRMATION_CHIPS[getSettingConfirmation(collarSync, 'fenceFeedback')];
  return <Chip {...appearance} label={t(labelKey)} />;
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
