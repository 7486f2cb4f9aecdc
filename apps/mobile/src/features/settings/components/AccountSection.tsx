import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/src/components/layout/Section';
import { ListCard } from '@/src/components/ui/Card';
import { ListRow } from '@/src/components/ui/ListRow';
import { useAccount } from '@/src/features/household/hooks/useAccount';

import { NameSheet } from './NameSheet';

export function AccountSection(): ReactElement {
  const { t } = useTranslation('settings');
  const { user } = useAccount();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Section title={t('account.title')}>
      <ListCard>
        <ListRow
          icon="person-outline"
          onPress={() => setIsEditing(true)}
          subtitle={user.displayName}
          title={t('account.name')}
        />
        <ListRow icon="at-outline" subtitle={user.email} title={t('account.email')} />
        <ListRow
          icon="key-outline"
          onPress={() => router.push('/account/password')}
          subtitle={t(user.hasPassword ? 'account.changePassword' : 'account.noPassword')}
          title={t('account.password')}
        />
      </ListCard>
      {isEditing && <NameSheet onClose={() => setIsEditing(false)} />}
    </Section>
  );
}
