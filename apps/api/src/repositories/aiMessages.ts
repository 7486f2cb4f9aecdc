import type { MessageQuery } from '@roamwell/contracts/advice';
import type { Insertable, Selectable } from 'kysely';

import type { Database } from '../db/database';
import type { Tables } from '../db/tables';

export type MessageRow = Selectable<Tables['aiMessages']>;

export function insertMessages(
  db: Database,
  messages: Insertable<Tables['aiMessages']>[],
): Promise<MessageRow[]> {
  return db.insertInto('aiMessages').values(messages).returningAll().execute();
}

/** Lists the newest first, starting before the message whose id is `cursor`. */
export function listMessageRows(
  db: Database,
  { dogId, cursor, limit }: MessageQuery,
): Promise<MessageRow[]> {
  const dogMessages = db.selectFrom('aiMessages').where('dogId', '=', dogId);
  const page = dogMessages.selectAll().orderBy('sequenceNumber', 'desc').limit(limit);
  if (!cursor) return page.execute();
  const cursorNumber = dogMessages.select('sequenceNumber').where('id', '=', cursor);
  return page.where('sequenceNumber', '<', cursorNumber).execute();
}
