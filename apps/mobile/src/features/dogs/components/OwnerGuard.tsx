import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageView } from '@/src/components/feedback/MessageView';
import { Screen } from '@/src/components/layout/Screen';
import { TitleBar } from '@/src/components/layout/TitleBar';
import { Button } from '@/src/components/ui/Button';
import { IconCircle } from '@/src/components/ui/IconCircle';
import { useIsOwner } from '@/src/features/household/hooks/useAccount';
import { navigateBack } from '@/src/utils/navigateBack';

type Props = { title: string; householdId?: string; children: ReactElement };

/** Replaces an owner's screen when a member opens it by a link. */
export function OwnerGuard({ title, householdId, children }: Props): ReactElement {
  const { t } = useTranslation(['dogs', 'common']);
  if (useIsOwner(householdId)) return children;
  return (
    <Screen header={<TitleBar title={title} />}>
      <MessageView
        illustration={<IconCircle icon="lock-closed-outline" size={72} />}
        message={t('ownerOnly.message')}
        title={t('ownerOnly.title')}
      >
        <Button label={t('common:goBack')} onPress={navigateBack} />
      </MessageView>
    </Screen>
  );
}
