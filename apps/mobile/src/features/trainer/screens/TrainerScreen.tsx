import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/src/components/layout/Screen';
import { Section } from '@/src/components/layout/Section';
import { DogSwitcher } from '@/src/features/dogs/components/DogSwitcher';
import { NoDogFallback } from '@/src/features/dogs/components/NoDogFallback';
import { useSelectedDog } from '@/src/features/dogs/stores/useSelectedDog';
import { LibrarySection } from '@/src/features/library/components/LibrarySection';
import { AppHeader } from '@/src/features/shell/components/AppHeader';

import { AvailabilityNotice } from '../components/AvailabilityNotice';
import { CommandForm } from '../components/CommandForm';
import { RecentCommands } from '../components/RecentCommands';

export function TrainerScreen(): ReactElement {
  const { t } = useTranslation('trainer');
  const dog = useSelectedDog();
  return (
    <Screen header={<AppHeader />} isTab>
      <DogSwitcher />
      {dog ? (
        // The key keeps a command and intensity chosen for one dog from carrying over to another.
        <Fragment key={dog.id}>
          <Section title={t('title')}>
            <AvailabilityNotice dog={dog} />
            <CommandForm dog={dog} />
          </Section>
          <RecentCommands dog={dog} />
        </Fragment>
      ) : (
        <NoDogFallback message={t('noDog')} />
      )}
      <LibrarySection />
    </Screen>
  );
}
