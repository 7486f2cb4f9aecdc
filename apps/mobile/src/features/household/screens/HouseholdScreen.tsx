import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/src/components/feedback/ConfirmDialog';
import { OfflineBanner } from '@/src/components/feedback/OfflineBanner';
import { Screen } from '@/src/components/layout/Screen';
import { TitleBar } from '@/src/components/layout/TitleBar';
import { Button } from '@/src/components/ui/Button';
import { ListCard } from '@/src/components/ui/Card';
import { ListRow } from '@/src/components/ui/ListRow';

import { HouseholdSwitcher } from '../components/HouseholdSwitcher';
import { InviteSheet } from '../components/InviteSheet';
import { InvitesSection } from '../components/InvitesSection';
import { PeopleSection } from '../components/PeopleSection';
import { useHousehold } from '../hooks/useAccount';
import { useLeaveHousehold } from '../hooks/useHouseholdChanges';
import { formatHouseholdName } from '../utils/formatHouseholdName';

export function HouseholdScreen(): ReactElement {
  const { t } = useTranslation('household');
  const household = useHousehold();
  const leaveHousehold = useLeaveHousehold();
  const [isInviting, setIsInviting] = useState(false);
  const isOwner = household.role === 'owner';

  async function confirmLeaving(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('leave.title', { name: formatHouseholdName(household) }),
      message: t('leave.message'),
      confirmLabel: t('leave.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) leaveHousehold.mutate(household.id);
  }

  return (
    <Screen
      footer={
        isOwner && (
          <Button
            icon="person-add-outline"
            label={t('invites.create')}
            onPress={() => setIsInviting(true)}
          />
        )
      }
      header={<TitleBar title={t('title')} />}
    >
      <OfflineBanner />
      <HouseholdSwitcher />
      <PeopleSection />
      {isOwner && <InvitesSection />}
      <ListCard>
        <ListRow
          icon="enter-outline"
          onPress={() => router.push('/join')}
          subtitle={t('join.subtitle')}
          title={t('join.title')}
        />
      </ListCard>
      {!isOwner && (
        <Button
          isBusy={leaveHousehold.isPending}
          label={t('leave.action')}
          onPress={confirmLeaving}
          variant="destructive"
        />
      )}
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}
