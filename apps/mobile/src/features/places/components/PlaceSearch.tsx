import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapCamera } from '@/src/components/map/camera';
import { Icon } from '@/src/components/ui/Icon';
import { IconButton } from '@/src/components/ui/IconButton';
import { Text } from '@/src/components/ui/Text';
import { Touchable } from '@/src/components/ui/Touchable';
import { createThemedStyles, radius, shadow, spacing } from '@/src/theme';

import type { SearchResult } from '../utils/searchResult';
import { PlaceSearchSheet } from './PlaceSearchSheet';

/** The center of a wider view, such as a new account's world map, says nothing about the user. */
const MIN_BIAS_ZOOM = 4;

type Props = {
  /** `button` is for a map with little room. */
  variant: 'box' | 'button';
  getCamera: () => MapCamera | null;
  onSelect: (result: SearchResult) => void;
};

/** The control that opens place search. */
export function PlaceSearch({ variant, getCamera, onSelect }: Props): ReactElement {
  const { t } = useTranslation('places');
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const [mapCenter, setMapCenter] = useState<MapCamera | null>(null);

  function openSheet(): void {
    const camera = getCamera();
    setMapCenter(camera && camera.zoom >= MIN_BIAS_ZOOM ? camera : null);
    setIsOpen(true);
  }

  return (
    <>
      {variant === 'button' ? (
        <IconButton icon="search-outline" isFloating label={t('search')} onPress={openSheet} />
      ) : (
        <Touchable aria-label={t('search')} onPress={openSheet} style={styles.box}>
          <Icon name="search-outline" />
          <Text isSecondary numberOfLines={1} style={styles.label}>
            {t('search')}
          </Text>
        </Touchable>
      )}
      {isOpen && (
        <PlaceSearchSheet
          mapCenter={mapCenter}
          onClose={() => setIsOpen(false)}
          onSelect={onSelect}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: radius.full,
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    ...shadow.floating,
  },
  label: { flex: 1 },
}));
