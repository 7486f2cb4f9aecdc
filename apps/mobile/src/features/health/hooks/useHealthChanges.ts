import { activityEndpoints } from '@roamwell/contracts/healthActivity';
import {
  healthRecordEndpoints,
  type NoteContent,
  type WeightEntry,
} from '@roamwell/contracts/healthRecords';
import { reminderEndpoints } from '@roamwell/contracts/healthReminders';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { callApi } from '@/src/services/apiClient';
import { invalidateResource } from '@/src/services/queryClient';

type Mutation<Input = void> = UseMutationResult<unknown, Error, Input>;

/** Activity carries the goal, guides and markers, and a dog carries its latest weight. */
const AFFECTED_RESOURCES = ['health', 'activity', 'dogs'] as const;

function useHealthMutation<Input>(mutationFn: (input: Input) => Promise<unknown>): Mutation<Input> {
  return useMutation({
    mutationFn,
    onSuccess: () => Promise.all(AFFECTED_RESOURCES.map(invalidateResource)),
  });
}

export function useSetGoal(dogId: string): Mutation<{ goalMinutes: number }> {
  return useHealthMutation((body) =>
    callApi(activityEndpoints.setActivityGoal, { params: { id: dogId }, body }),
  );
}

export function useAcceptNewNormal(reminderId: string): Mutation {
  return useHealthMutation(() =>
    callApi(reminderEndpoints.acceptNewNormal, { params: { id: reminderId } }),
  );
}

export function useSaveNote(dogId: string, noteId: string): Mutation<NoteContent> {
  return useHealthMutation((body) =>
    callApi(healthRecordEndpoints.saveNote, { params: { id: dogId, noteId }, body }),
  );
}

export function useDeleteNote(dogId: string, noteId: string): Mutation {
  return useHealthMutation(() =>
    callApi(healthRecordEndpoints.deleteNote, { params: { id: dogId, noteId } }),
  );
}

export function useSaveWeight(dogId: string): Mutation<WeightEntry> {
  return useHealthMutation((body) =>
    callApi(healthRecordEndpoints.saveWeight, { params: { id: dogId }, body }),
  );
}

export function useDeleteWeight(dogId: string): Mutation<string> {
  return useHealthMutation((date) =>
    callApi(healthRecordEndpoints.deleteWeight, { params: { id: dogId, date } }),
  );
}
