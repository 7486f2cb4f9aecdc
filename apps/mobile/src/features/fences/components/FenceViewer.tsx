import type { ReactElement } from 'react';

import { Screen } from '@/src/components/layout/Screen';
import { TitleBar } from '@/src/components/layout/TitleBar';

import { useFenceCamera } from '../hooks/useFenceCamera';
import { useFenceStatus } from '../hooks/useFenceStatus';
import type { FenceListItem } from '../utils/sortFences';
import { FenceMap } from './FenceMap';
import { FenceSummary } from './list/FenceSummary';

/** What a member sees in place of the editor. */
export function FenceViewer({ fence, parent }: FenceListItem): ReactElement {
  const camera = useFenceCamera(fence.polygon);
  const status = useFenceStatus(fence);
  return (
    <Screen header={<TitleBar title={fence.name} />} isScrollable={false}>
      <FenceMap camera={camera} />
      <FenceSummary fence={fence} parent={parent} status={status} />
    </Screen>
  );
}
