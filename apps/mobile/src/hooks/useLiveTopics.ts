import type { Topic } from '@roamwell/contracts/topics';
import { useEffect, useEffectEvent } from 'react';

import { subscribeTopic } from '@/src/services/liveConnection';

/** Subscribes to the topic of each id while mounted. Only `getTopic` needs a stable identity. */
export function useLiveTopics<Payload>(
  ids: string[],
  getTopic: (id: string) => Topic<Payload>,
  handler: (payload: Payload, id: string) => void,
): void {
  const handleMessage = useEffectEvent(handler);
  const serializedIds = JSON.stringify(ids);
  useEffect(() => {
    const unsubscribers = (JSON.parse(serializedIds) as string[]).map((id) =>
      subscribeTopic(getTopic(id), (payload) => handleMessage(payload, id)),
    );
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [serializedIds, getTopic]);
}
