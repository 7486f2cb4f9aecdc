import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FenceStatus } from '../../utils/fenceStatus';
import { formatFenceSummary } from '../../utils/formatFence';
import type { LocalFence } from '../../utils/mergeFences';
import { FenceThumbnail } from './FenceThumbnail';
import { StatusSummary } from './StatusSummary';

type Props = {
  fence: LocalFence;
  parent: LocalFence | undefined;
  status: FenceStatus;
  hasChevron?: boolean;
};

export function FenceSummary({ fence, parent, status, hasChevron }: Props): ReactElement {
  const { t } = useTranslation('fences');
  const isActive = fence.enabled && parent?.enabled !== false;
  return (
    <StatusSummary
      hasChevron={hasChevron}
      inactiveLabel={isActive ? undefined : t(fence.enabled ? 'list.parentOff' : 'list.off')}
      leading={
        <FenceThumbnail
          polygon={fence.polygon}
          tone={isActive && !fence.isDeleting ? fence.type : 'neutral'}
        />
      }
      status={status}
      subtitle={formatFenceSummary(fence)}
      title={fence.name}
    />
  );
}
