import type { Position } from '@roamwell/domain/geometry';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ModalSheet } from '@/src/components/layout/ModalSheet';
import { TextField } from '@/src/components/ui/TextField';
import { usePhonePosition } from '@/src/features/live-map/hooks/usePhonePosition';

import { findBestResult } from '../hooks/usePlaces';
import type { SearchResult } from '../utils/searchResult';
import { SearchResults } from './SearchResults';

type Props = {
  mapCenter: Position | null;
  onSelect: (result: SearchResult) => void;
  onClose: () => void;
};

export function PlaceSearchSheet({ mapCenter, onSelect, onClose }: Props): ReactElement {
  const { t } = useTranslation('places');
  const [text, setText] = useState('');
  const origin = usePhonePosition() ?? mapCenter;
  const submission = useMutation({ mutationFn: () => findBestResult(text, origin) });

  function selectResult(result: SearchResult | undefined): void {
    if (!result) return;
    onClose();
    onSelect(result);
  }

  return (
    <ModalSheet isTall onClose={onClose} title={t('search')}>
      <TextField
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        enterKeyHint="search"
        icon="search-outline"
        isLabelHidden
        label={t('field')}
        onChangeText={setText}
        onSubmitEditing={() => submission.mutate(undefined, { onSuccess: selectResult })}
        placeholder={t('field')}
        value={text}
      />
      <SearchResults onSelect={selectResult} origin={origin} text={text} />
    </ModalSheet>
  );
}
