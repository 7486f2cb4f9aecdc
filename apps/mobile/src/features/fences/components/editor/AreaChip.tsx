import { MAX_FENCE_ACRES, MIN_FENCE_ACRES } from '@roamwell/domain/fences';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@/src/components/ui/Chip';

import { type DraftStore, selectAreaAcres } from '../../stores/draftStore';
import { formatAcres } from '../../utils/formatFence';

type Props = { draft: DraftStore };

export function AreaChip({ draft }: Props): ReactElement {
  const areaAcres = useStore(draft, selectAreaAcres);
  const isOutOfRange =
    areaAcres > 0 && (areaAcres < MIN_FENCE_ACRES || areaAcres > MAX_FENCE_ACRES);
  return (
    <View>
      <Chip
        icon={isOutOfRange ? 'alert-circle-outline' : 'resize-outline'}
        label={formatAcres(areaAcres)}
        testID="fence-area"
        tone={isOutOfRange ? 'warning' : 'primary'}
      />
    </View>
  );
}
