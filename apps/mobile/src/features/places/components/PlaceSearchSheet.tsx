import type { Position } from '@roamwell/domain/geometry';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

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
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const origin = usePhonePosition() ?? mapCenter;
  const submission = useMutation({ mutationFn: () => findBestResult(text, origin) });

  function selectResult(result: SearchResult | undefined): void {
    if (!result) return;
    onClose();
    onSelect(result);
  }

  return (
    <ModalSheet
      isTall
      onClose={onClose}
      // Android opens no keyboard for a field that takes the focus before its dialog is shown.
      onShow={() => inputRef.current?.focus()}
      title={t('search')}
    >
      <TextField
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        icon="search-outline"
        isLabelHidden
        label={t('field')}
        onChangeText={setText}
        onSubmitEditing={() => submission.mutate(undefined, { onSuccess: selectResult })}
        placeholder={t('field')}
        ref={inputRef}
        value={text}
      />
      <SearchResults onSelect={selectResult} origin={origin} text={text} />
    </ModalSheet>
  );
}
