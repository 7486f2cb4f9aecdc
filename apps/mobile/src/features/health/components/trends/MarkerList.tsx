import type { HealthMarker } from '@roamwell/contracts/healthActivity';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/src/components/layout/Section';
import { ListCard } from '@/src/components/ui/Card';
import { ListRow } from '@/src/components/ui/ListRow';

import { MARKER_APPEARANCES } from '../../utils/chartData';
import { formatShortDate } from '../../utils/formatHealth';

const MAX_TITLE_LENGTH = 80;

function truncateLabel(label: string): string {
  const characters = [...label.replace(/\s+/g, ' ')];
  return (
    characters.slice(0, MAX_TITLE_LENGTH).join('') +
    (characters.length > MAX_TITLE_LENGTH ? '…' : '')
  );
}

type Props = { dogId: string; markers: HealthMarker[] };

export function MarkerList({ dogId, markers }: Props): ReactElement | null {
  const { t } = useTranslation('health');
  if (markers.length === 0) return null;

  function openMarker({ kind, id }: HealthMarker): void {
    const paths = {
      reminder: `/health/reminders/${id}`,
      danger: `/incidents/${id}`,
      note: `/dogs/${dogId}/notes`,
    } as const;
    router.push(paths[kind]);
  }

  return (
    <Section title={t('markers.title')}>
      <ListCard>
        {markers.map((marker) => (
          <ListRow
            icon={MARKER_APPEARANCES[marker.kind].icon}
            key={marker.id}
            onPress={() => openMarker(marker)}
            subtitle={`${t(`markers.${marker.kind}`)} · ${formatShortDate(marker.date, 'weekdayMonthDay')}`}
            title={truncateLabel(marker.label)}
            tone={MARKER_APPEARANCES[marker.kind].tone}
          />
        ))}
      </ListCard>
    </Section>
  );
}
