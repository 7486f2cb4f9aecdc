import { getCommandTopic } from '@roamwell/contracts/topics';

import { useCollarIds } from '@/src/features/dogs/hooks/useDogUpdates';
import { useLiveTopics } from '@/src/hooks/useLiveTopics';

import { cacheCommand } from '../api/commandCache';

/** Applies live status messages to the cached commands, whoever sent them. */
export function useCommandUpdates(): void {
  useLiveTopics(useCollarIds(), getCommandTopic, cacheCommand);
}
