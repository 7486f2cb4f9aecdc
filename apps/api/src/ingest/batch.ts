import type { UplinkMessage, UplinkOf } from '@roamwell/contracts/collarMessages';

import type { Transaction } from '../core/transaction';
import type { LockedDog } from '../services/lockedDogs';

/** `message` is null for an invalid payload, which still counts as contact. */
export type Uplink = { collarId: string; message: UplinkMessage | null };

/** `dog` is undefined for an unclaimed collar. */
type AssignedUplink<Message> = { collarId: string; message: Message; dog: LockedDog | undefined };

export type Batch = {
  transaction: Transaction;
  /** In order of arrival. */
  uplinks: AssignedUplink<UplinkMessage | null>[];
  dogs: LockedDog[];
  discardedRecordCount: number;
};

export function selectUplinks<Type extends UplinkMessage['type']>(
  { uplinks }: Batch,
  ...types: Type[]
): AssignedUplink<UplinkOf<Type>>[] {
  return uplinks.filter((uplink): uplink is AssignedUplink<UplinkOf<Type>> =>
    types.includes(uplink.message?.type as Type),
  );
}
