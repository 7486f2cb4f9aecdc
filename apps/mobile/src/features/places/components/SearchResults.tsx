import { normalizeLine } from '@roamwell/contracts/common';
import { placeQuerySchema } from '@roamwell/contracts/places';
import type { Position } from '@roamwell/domain/geometry';
import { parseCoordinates } from '@roamwell/domain/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/src/components/feedback/Banner';
import { QueryFallback } from '@/src/components/feedback/QueryFallback';
import { ListRow } from '@/src/components/ui/ListRow';
import { Text } from '@/src/components/ui/Text';
import { useIsOffline } from '@/src/services/connectivity';

import { usePlaces } from '../hooks/usePlaces';
import {
  createCoordinateResult,
  createPlaceResult,
  type SearchResult,
} from '../utils/searchResult';

type Props = { text: string; origin: Position | null; onSelect: (result: SearchResult) => void };

function PlaceResults({ text, origin, onSelect }: Props): ReactElement {
  const { t } = useTranslation(['places', 'common']);
  const isOffline = useIsOffline();
  const query = usePlaces(text, origin);
  if (!query.data && isOffline) {
    return (
      <Banner
        action={{ label: t('common:retry'), onPress: query.refetch }}
        icon="cloud-offline-outline"
        message={t('offline')}
        tone="warning"
      />
    );
  }
  if (!query.data) return <QueryFallback query={query} />;
  if (query.data.length === 0) {
    return (
      <Banner
        icon="search-outline"
        message={t('noResults.message')}
        title={t('noResults.title')}
        tone="neutral"
      />
    );
  }
  return (
    <View testID="place-results">
      {query.data.map((place, index) => (
        <ListRow
          icon="location-outline"
          key={index}
          onPress={() => onSelect(createPlaceResult(place))}
          subtitle={[place.region, place.country].filter(Boolean).join(', ')}
          title={place.name}
        />
      ))}
      <Text isCentered isSecondary variant="caption">
        {t('credit')}
      </Text>
    </View>
  );
}

/** Coordinates are read on the phone, so they need no connection. */
export function SearchResults({ text, origin, onSelect }: Props): ReactElement {
  const { t } = useTranslation('places');
  const query = normalizeLine(text);
  if (query === '') return <Text isSecondary>{t('hint')}</Text>;

  const { position, error } = parseCoordinates(query) ?? {};
  if (position) {
    const result = createCoordinateResult(position);
    return (
      <ListRow
        icon="locate-outline"
        onPress={() => onSelect(result)}
        subtitle={t('coordinates')}
        title={result.name}
      />
    );
  }
  const errorTitle = error
    ? t(`${error}.title`)
    : placeQuerySchema.safeParse(query).error?.issues[0].message;
  if (errorTitle) {
    const message = error && t(`${error}.message`);
    return (
      <Banner icon="alert-circle-outline" message={message} title={errorTitle} tone="warning" />
    );
  }
  return <PlaceResults onSelect={onSelect} origin={origin} text={query} />;
}
