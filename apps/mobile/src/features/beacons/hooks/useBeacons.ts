import {
  type Beacon,
  type BeaconCreation,
  beaconEndpoints,
  type BeaconList,
} from '@roamwell/contracts/beacons';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useHousehold } from '@/src/features/household/hooks/useAccount';
import { callApi } from '@/src/services/apiClient';
import { invalidateResource } from '@/src/services/queryClient';
import { offlinePersister } from '@/src/services/queryPersistence';

/** The selected household's beacons. */
export function useBeacons(): UseQueryResult<BeaconList> {
  const householdId = useHousehold().id;
  return useQuery({
    queryKey: ['beacons', householdId],
    queryFn: () => callApi(beaconEndpoints.listBeacons, { query: { householdId } }),
    persister: offlinePersister,
    meta: { isPolled: true },
  });
}

/** Updates `beaconId`, or creates a beacon when that is undefined. */
export function useSaveBeacon(
  beaconId: string | undefined,
): UseMutationResult<Beacon, Error, BeaconCreation> {
  const householdId = useHousehold().id;
  return useMutation({
    mutationFn: ({ serial, ...content }: BeaconCreation) =>
      beaconId
        ? callApi(beaconEndpoints.updateBeacon, { params: { id: beaconId }, body: content })
        : callApi(beaconEndpoints.createBeacon, { body: { ...content, serial, householdId } }),
    onSuccess: () => invalidateResource('beacons'),
  });
}

export function useDeleteBeacon(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (id: string) => callApi(beaconEndpoints.deleteBeacon, { params: { id } }),
    onSuccess: () => invalidateResource('beacons'),
  });
}
