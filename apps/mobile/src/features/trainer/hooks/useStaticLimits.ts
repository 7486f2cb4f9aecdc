import { getStaticCooldownMs } from '@roamwell/domain/commands';
import { isDangerActive, STATIC_DURING_DANGER_REASON } from '@roamwell/domain/danger';
import { getStaticRefusal } from '@roamwell/domain/feedback';

import { useCommands } from '@/src/features/commands/hooks/useCommands';
import { type DogRecord, useDogSelection } from '@/src/features/dogs/hooks/useDogs';
import { useServerNow } from '@/src/hooks/useServerNow';

/** Predicts the server's refusal of a Static command, so that its reason shows before Send. */
export function useStaticLimits(dog: DogRecord): { refusal: string | null; cooldownS: number } {
  const nowMs = useServerNow();
  const isInDanger = useDogSelection((dogs) =>
    dogs.filter(({ id }) => id === dog.id).map(({ status }) => isDangerActive(status, nowMs)),
  ).at(0);
  const previous = useCommands(dog.id).data?.find(({ kind }) => kind === 'static');
  const createdAtMs = previous ? Date.parse(previous.createdAt) : 0;
  // `nowMs` is up to one tick old, so it can precede a command that was just created.
  const cooldownMs = getStaticCooldownMs(
    { createdAtMs, acknowledgedAtMs: null },
    Math.max(nowMs, createdAtMs),
  );
  return {
    refusal: isInDanger ? STATIC_DURING_DANGER_REASON : getStaticRefusal(dog, nowMs),
    cooldownS: Math.ceil(cooldownMs / 1000),
  };
}
