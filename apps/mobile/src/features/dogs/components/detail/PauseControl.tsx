import type { Dog } from '@roamwell/contracts/dogs';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui/Button';
import { useIsOffline } from '@/src/services/connectivity';

import { useActivePause } from '../../hooks/usePause';
import { PauseNotice } from '../PauseNotice';
import { PauseSheet } from './PauseSheet';

type Props = { dog: Dog };

export function PauseControl({ dog }: Props): ReactElement {
  const { t } = useTranslation('dogs');
  const isOffline = useIsOffline();
  const pause = useActivePause(dog);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {pause ? (
        <PauseNotice dog={dog} />
      ) : (
        <Button
          icon="pause-circle-outline"
          isDisabled={isOffline}
          label={t('pause.action')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && <PauseSheet dog={dog} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
