import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/src/components/feedback/OfflineBanner';
import { Screen } from '@/src/components/layout/Screen';
import { Section } from '@/src/components/layout/Section';
import { TitleBar } from '@/src/components/layout/TitleBar';
import { ListCard } from '@/src/components/ui/Card';
import { ListRow } from '@/src/components/ui/ListRow';
import { DogRoute } from '@/src/features/dogs/components/DogRoute';

import { DangerModeCard } from '../components/settings/DangerModeCard';

const STEPS = [
  { key: 'detect', icon: 'pulse-outline', tone: 'error' },
  { key: 'lower', icon: 'volume-medium-outline', tone: 'rest' },
  { key: 'alert', icon: 'notifications-outline', tone: 'accent' },
  { key: 'restore', icon: 'home-outline', tone: 'safe' },
] as const;

export function DangerModeScreen(): ReactElement {
  const { t } = useTranslation('danger');
  const title = t('settings.title');
  return (
    <DogRoute title={title}>
      {(dog) => (
        <Screen header={<TitleBar title={title} />}>
          <OfflineBanner />
          <DangerModeCard dog={dog} />
          <Section title={t('settings.explanationTitle')}>
            <ListCard>
              {STEPS.map(({ key, icon, tone }) => (
                <ListRow
                  icon={icon}
                  key={key}
                  subtitle={t(`settings.steps.${key}.message`)}
                  title={t(`settings.steps.${key}.title`)}
                  tone={tone}
                />
              ))}
            </ListCard>
          </Section>
        </Screen>
      )}
    </DogRoute>
  );
}
