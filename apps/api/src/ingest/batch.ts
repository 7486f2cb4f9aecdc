import type { UplinkMessage, UplinkOf } from '@roamwell/contracts/collarMessages';

import type { Transaction } from '../core/transaction';
import type { LockedDog } from '../services/tracking/lockedDogs';

/** `message` is null for an invalid payload, which still counts as contact. */
export type Uplink = { collarId: string; message: UplinkMessage | null };

/** `dog` is undefined for an unclaimed collar. `index` counts the deferred uplinks too. */
type AssignedUplink<Message> = {
  index: number;
  collarId: string;
  message: Message;
  dog: LockedDog | undefined;
};

/** What a later batch must commit, keyed by uplink index. A `fixBatch` may be a remainder. */
export type DeferredMessages = Map<number, Uplink['message']>;

export type Batch = {
  transaction: Transaction;
  /** In order of arrival. */
  uplinks: AssignedUplink<UplinkMessage | null>[];
  dogs: LockedDog[];
  discardedRecordCount: number;
  deferredMessages: DeferredMessages;
};

/** Takes the collar's uplinks from `startIndex` on out of the batch, which keeps their order. */
export function deferUplinks(batch: Batch, collarId: string, startIndex = 0): void {
  batch.uplinks = batch.uplinks.filter((uplink) => {
    const isDeferred = uplink.collarId === collarId && uplink.index >= startIndex;
    if (isDeferred) batch.deferredMessages.set(uplink.index, uplink.message);
    return !isDeferred;
  });
}

export function selectUplinks<Type extends UplinkMessage['type']>(
  { uplinks }: Batch,
  ...types: Type[]
): AssignedUplink<UplinkOf<Type>>[] {
  return uplinks.filter((uplink): uplink is AssignedUplink<UplinkOf<Type>> =>
    types.includes(uplink.message?.type as Type),
  );
}
