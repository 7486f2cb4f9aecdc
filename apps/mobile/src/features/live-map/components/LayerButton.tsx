import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { IconButton } from '@/src/components/ui/IconButton';

import { selectLayer, useMapViewStore } from '../stores/useMapViewStore';

/** Renders nothing in browsers, whose map has one layer. */
export function LayerButton(): ReactElement | null {
  const { t } = useTranslation('liveMap');
  const nextLayer = useMapViewStore(({ layer }) =>
    layer === 'satellite' ? 'standard' : 'satellite',
  );
  if (Platform.OS === 'web') return null;
  return (
    <IconButton
      icon="layers-outline"
      isFloating
      label={t(`controls.${nextLayer}`)}
      onPress={() => selectLayer(nextLayer)}
    />
  );
}
