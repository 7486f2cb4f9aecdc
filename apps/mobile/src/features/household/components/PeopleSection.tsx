import type { Household } from '@roamwell/contracts/households';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/src/components/feedback/ConfirmDialog';
import { Section } from '@/src/components/layout/Section';
import { ListCard } from '@/src/components/ui/Card';
import { IconButton } from '@/src/components/ui/IconButton';
import { InitialAvatar } from '@/src/components/ui/InitialAvatar';
import { ListRow } from '@/src/components/ui/ListRow';
import { Text } from '@/src/components/ui/Text';

import { useAccount, useHousehold } from '../hooks/useAccount';
import { useRemoveMember } from '../hooks/useHouseholdChanges';

function PersonRow({ person }: { person: Household['people'][number] }): ReactElement {
  const { t } = useTranslation('household', { keyPrefix: 'people' });
  const { user } = useAccount();
  const household = useHousehold();
  const removeMember = useRemoveMember(household.id);
  const name = person.displayName;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('removeTitle', { name }),
      message: t('removeMessage'),
      confirmLabel: t('remove'),
      isDestructive: true,
    });
    if (isConfirmed) removeMember.mutate(person.id);
  }

  const isRemovable = household.role === 'owner' && person.role === 'member';
  return (
    <ListRow
      leading={<InitialAvatar name={name} size={40} />}
      subtitle={t(`roles.${person.role}`)}
      title={person.id === user.id ? t('self', { name }) : name}
      trailing={
        isRemovable && (
          <IconButton
            icon="person-remove-outline"
            isDisabled={removeMember.isPending}
            label={t('removeLabel', { name })}
            onPress={confirmRemoval}
          />
        )
      }
    />
  );
}

export function PeopleSection(): ReactElement {
  const { t } = useTranslation('household', { keyPrefix: 'people' });
  const { people } = useHousehold();
  return (
    <Section title={t('title')}>
      <ListCard>
        {people.map((person) => (
          <PersonRow key={person.id} person={person} />
        ))}
      </ListCard>
      <Text isSecondary variant="caption">
        {t('hint')}
      </Text>
    </Section>
  );
}
