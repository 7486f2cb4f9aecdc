import type { Dog } from '@roamwell/contracts/dogs';
import { buildDialUrl } from '@roamwell/contracts/phoneNumbers';

import type { IconName } from '@/src/components/ui/Icon';
import { i18n } from '@/src/i18n';
import { buildNearbySearchUrl, openExternalUrl } from '@/src/utils/externalLinks';

type VetAction = { label: string; icon: IconName; onPress: () => void };

/** Button props that dial `vetPhone`, or search the maps app when there is none. */
export function getVetAction({ vetPhone }: Pick<Dog, 'vetPhone'>): VetAction {
  const url = vetPhone ? buildDialUrl(vetPhone) : buildNearbySearchUrl(i18n.t('vet:searchQuery'));
  return {
    label: i18n.t(vetPhone ? 'vet:call' : 'vet:find'),
    icon: vetPhone ? 'call-outline' : 'medkit-outline',
    onPress: () => openExternalUrl(url),
  };
}
