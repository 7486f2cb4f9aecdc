import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/src/components/layout/Screen';
import { DogSwitcher } from '@/src/features/dogs/components/DogSwitcher';
import { NoDogFallback } from '@/src/features/dogs/components/NoDogFallback';
import { useSelectedDog } from '@/src/features/dogs/stores/useSelectedDog';
import { AppHeader } from '@/src/features/shell/components/AppHeader';

import { Overview } from '../components/overview/Overview';
import { VetSection } from '../components/records/VetSection';
import { PastReminders } from '../components/reminders/ReminderLists';
import { TrendsScrollView } from '../components/trends/TrendsScrollView';
import { useHealthUpdates } from '../hooks/useHealthUpdates';

export function HealthScreen(): ReactElement {
  const { t } = useTranslation('health');
  const dog = useSelectedDog();
  useHealthUpdates();
  return (
    <Screen header={<AppHeader />} isScrollable={!dog} isTab>
      {dog ? (
        <TrendsScrollView
          dog={dog}
          footer={
            <>
              <PastReminders dogId={dog.id} />
              <VetSection dog={dog} />
            </>
          }
          header={
            <>
              <DogSwitcher />
              <Overview dog={dog} />
            </>
          }
        />
      ) : (
        <>
          <DogSwitcher />
          <NoDogFallback message={t('noDog')} />
        </>
      )}
    </Screen>
  );
}
