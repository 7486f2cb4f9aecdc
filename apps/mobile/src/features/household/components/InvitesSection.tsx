import type { Invite } from '@roamwell/contracts/invites';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/src/components/feedback/ConfirmDialog';
import { SectionFallback } from '@/src/components/feedback/SectionFallback';
import { Section } from '@/src/components/layout/Section';
import { ListCard } from '@/src/components/ui/Card';
import { IconButton } from '@/src/components/ui/IconButton';
import { ListRow } from '@/src/components/ui/ListRow';
import { formatDateTime } from '@/src/utils/formatTime';

import { useHousehold } from '../hooks/useAccount';
import { useInvites, useRevokeInvite } from '../hooks/useInvites';

function InviteRow({ invite: { id, email, expiresAt } }: { invite: Invite }): ReactElement {
  const { t } = useTranslation('household', { keyPrefix: 'invites' });
  const { timeZone } = useHousehold();
  const revokeInvite = useRevokeInvite();

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('revokeTitle'),
      message: t('revokeMessage', { email }),
      confirmLabel: t('revoke'),
      isDestructive: true,
    });
    if (isConfirmed) revokeInvite.mutate(id);
  }

  return (
    <ListRow
      icon="mail-outline"
      subtitle={t('expires', { time: formatDateTime(expiresAt, timeZone) })}
      title={email}
      tone="warning"
      trailing={
        <IconButton
          icon="close-circle-outline"
          isDisabled={revokeInvite.isPending}
          label={t('revokeLabel', { email })}
          onPress={confirmRevocation}
        />
      }
    />
  );
}

/** For the owner only. Renders nothing while no invite is open. */
export function InvitesSection(): ReactElement | null {
  const { t } = useTranslation('household');
  const query = useInvites(useHousehold().id);
  if (query.data?.length === 0) return null;
  return (
    <Section title={t('invites.title')}>
      {query.data ? (
        <ListCard>
          {query.data.map((invite) => (
            <InviteRow invite={invite} key={invite.id} />
          ))}
        </ListCard>
      ) : (
        <SectionFallback query={query} />
      )}
    </Section>
  );
}
