import {
  type HealthNote,
  healthRecordEndpoints,
  type WeightEntry,
} from '@roamwell/contracts/healthRecords';
import { type HealthReminder, reminderEndpoints } from '@roamwell/contracts/healthReminders';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/src/services/apiClient';
import { queryClient } from '@/src/services/queryClient';
import { boundedPersister, offlinePersister } from '@/src/services/queryPersistence';

const REMINDERS_KEY = ['health', 'reminders'];

export function useReminders(dogId: string): UseQueryResult<HealthReminder[]> {
  return useQuery({
    queryKey: [...REMINDERS_KEY, dogId],
    queryFn: async () =>
      (await callApi(reminderEndpoints.listReminders, { params: { id: dogId } })).items,
    persister: offlinePersister,
    meta: { isPolled: true },
  });
}

export function useReminder(id: string): UseQueryResult<HealthReminder> {
  return useQuery({
    queryKey: ['health', 'reminder', id],
    queryFn: () => callApi(reminderEndpoints.getReminder, { params: { id } }),
    persister: boundedPersister,
    // A listed reminder opens without a network.
    initialData: () =>
      queryClient
        .getQueriesData<HealthReminder[]>({ queryKey: REMINDERS_KEY })
        .flatMap(([, reminders]) => reminders ?? [])
        .find((reminder) => reminder.id === id),
    staleTime: 0,
  });
}

export function useNotes(dogId: string): UseQueryResult<HealthNote[]> {
  return useQuery({
    queryKey: ['health', 'notes', dogId],
    queryFn: async () =>
      (await callApi(healthRecordEndpoints.listNotes, { params: { id: dogId } })).items,
    persister: offlinePersister,
  });
}

export function useWeights(dogId: string): UseQueryResult<WeightEntry[]> {
  return useQuery({
    queryKey: ['health', 'weights', dogId],
    queryFn: async () =>
      (await callApi(healthRecordEndpoints.listWeights, { params: { id: dogId } })).items,
    persister: offlinePersister,
    // Editing the weight in the dog's profile also adds an entry.
    staleTime: 0,
  });
}
