import { DOG_ALERT_KINDS, type DogAlertKind } from '@roamwell/contracts/alerts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/src/components/layout/Section';
import { ListCard } from '@/src/components/ui/Card';
import { SwitchRow } from '@/src/components/ui/SwitchRow';
import { Text } from '@/src/components/ui/Text';
import { NotificationBanner } from '@/src/features/alerts/components/NotificationBanner';
import { ALERT_APPEARANCES } from '@/src/features/alerts/utils/alertAppearances';
import { useAccount } from '@/src/features/household/hooks/useAccount';

import { useSetAlertEnabled } from '../hooks/useUpdateUser';

function AlertKindRow({ kind }: { kind: DogAlertKind }): ReactElement {
  const { t } = useTranslation('settings');
  const { mutedAlertKinds } = useAccount().user;
  const { isPending, variables: pendingValue, mutate: setEnabled } = useSetAlertEnabled(kind);
  const { icon, tone } = ALERT_APPEARANCES[kind];
  return (
    <SwitchRow
      icon={icon}
      onChange={setEnabled}
      title={t(`notifications.kinds.${kind}`)}
      tone={tone}
      value={isPending ? pendingValue : !mutedAlertKinds.includes(kind)}
    />
  );
}

export function NotificationsSection(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Section title={t('notifications.title')}>
      <NotificationBanner />
      <ListCard>
        {DOG_ALERT_KINDS.map((kind) => (
          <AlertKindRow key={kind} kind={kind} />
        ))}
      </ListCard>
      <Text isSecondary variant="caption">
        {t('notifications.hint')}
      </Text>
    </Section>
  );
}
