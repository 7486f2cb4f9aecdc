import type { AiMessage, AskRequest, MessagePage, MessageQuery } from '@roamwell/contracts/advice';
import {
  type AdviceRequest,
  appendVetNote,
  buildDogData,
  resolveQuestion,
} from '@roamwell/domain/advice';
import { addDays, WINDOW_DAY_COUNT } from '@roamwell/domain/health';

import type { Actor, ServiceContext } from '../../core/context';
import { RequestError } from '../../core/errors';
import { getLocalDate } from '../../core/localDays';
import { getNextCursor } from '../../core/pagination';
import { announceChange, runTransaction } from '../../core/transaction';
import { insertMessages, listMessageRows, type MessageRow } from '../../repositories/aiMessages';
import { lockHousehold } from '../../repositories/configVersions';
import { listRecentReminders } from '../../repositories/healthReminders';
import { getUserRow } from '../../repositories/users';
import { requireDogAccess } from '../access';
import { loadDog } from '../dogs/dogRecords';
import { loadDays } from '../health/activityDays';

/** Even, so that the messages start with a question, as chat templates require. */
const RECENT_MESSAGE_COUNT = 6;

function buildMessage({ sequenceNumber, ts, ...message }: MessageRow): AiMessage {
  return { ...message, ts: ts.toISOString() };
}

async function loadAdviceInput(
  context: ServiceContext,
  { userId }: Actor,
  { dogId, timeZone }: { dogId: string; timeZone: string },
): Promise<Omit<AdviceRequest, 'question'>> {
  const { db, clock } = context;
  const now = clock.getNow();
  const today = getLocalDate(now, timeZone);
  const [dog, { days }, reminders, { units }, messages] = await Promise.all([
    loadDog(context, dogId),
    loadDays(context, { dogId, timeZone, now }, addDays(today, -1), WINDOW_DAY_COUNT),
    listRecentReminders(db, [dogId], addDays(today, -WINDOW_DAY_COUNT)),
    getUserRow(db, userId),
    listMessageRows(db, { dogId, limit: RECENT_MESSAGE_COUNT }),
  ]);
  return {
    dog: buildDogData(dog, { days, reminders }, today),
    units,
    recentMessages: messages.reverse().map(({ role, text }) => ({ role, text })),
  };
}

/** Stores nothing when the model fails, so that asking again does not repeat the question. */
export async function askAssistant(
  context: ServiceContext,
  actor: Actor,
  body: AskRequest,
): Promise<AiMessage> {
  const { dogId } = body;
  const { timeZone, householdId } = await requireDogAccess(context, actor, dogId, 'member');
  const { adviceModel, logger } = context;
  const input = await loadAdviceInput(context, actor, { dogId, timeZone });
  const { question, planKind } = resolveQuestion(body, input.dog.profile.name);
  const answer = await adviceModel
    .generateAnswer({ ...input, question })
    .catch((error: unknown) => {
      logger.warn(error, 'AdviceModel.generateAnswer failed');
      throw new RequestError(503, 'adviceUnavailable', 'Advice unavailable, try again');
    });

  return runTransaction(context, async (transaction) => {
    // The dog or the membership may be gone by now. The lock also keeps the two rows adjacent.
    await lockHousehold(transaction.db, householdId);
    await requireDogAccess(transaction, actor, dogId, 'member');
    const exchange = { dogId, userId: actor.userId, ts: transaction.now };
    const { source } = adviceModel;
    const [, answerRow] = await insertMessages(transaction.db, [
      { ...exchange, role: 'user', text: question },
      { ...exchange, role: 'assistant', text: appendVetNote(answer), planKind, source },
    ]);
    announceChange(transaction, householdId, 'messages');
    return buildMessage(answerRow);
  });
}

export async function listMessages(
  context: ServiceContext,
  actor: Actor,
  query: MessageQuery,
): Promise<MessagePage> {
  await requireDogAccess(context, actor, query.dogId, 'member');
  const { limit } = query;
  const rows = await listMessageRows(context.db, { ...query, limit: limit + 1 });
  return {
    items: rows.slice(0, limit).map(buildMessage),
    nextCursor: getNextCursor(rows, limit, ({ id }) => id),
  };
}
