import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/src/components/feedback/ErrorBanner';
import { Section } from '@/src/components/layout/Section';
import { ChoiceGroup } from '@/src/components/ui/ChoiceGroup';
import { useAccount } from '@/src/features/household/hooks/useAccount';

import { useUpdateUser } from '../hooks/useUpdateUser';

const UNIT_SYSTEMS = ['metric', 'imperial'] as const;

export function UnitsSection(): ReactElement {
  const { t } = useTranslation('settings');
  const { user } = useAccount();
  const updateUser = useUpdateUser();
  const shownUnits = (updateUser.isPending && updateUser.variables.units) || user.units;
  return (
    <Section title={t('units.title')}>
      <ChoiceGroup
        choices={UNIT_SYSTEMS.map((value) => ({ value, label: t(`units.${value}`) }))}
        hint={t(`units.hints.${shownUnits}`)}
        isDisabled={updateUser.isPending}
        isLabelHidden
        label={t('units.title')}
        onChange={(units) => updateUser.mutate({ units })}
        value={shownUnits}
      />
      <ErrorBanner error={updateUser.error} />
    </Section>
  );
}
