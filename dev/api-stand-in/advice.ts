import { randomUUID } from 'node:crypto';

import { adviceEndpoints, type AiMessage } from '@roamwell/contracts/advice';
import {
  appendVetNote,
  buildDogData,
  calculateAnswer,
  resolveQuestion,
} from '@roamwell/domain/advice';
import { addDays, WINDOW_DAY_COUNT } from '@roamwell/domain/health';

import { requireDogSamples, summarizeDays } from './activity';
import type { Router } from './router';
import { requireRecord, type Tables } from './tables';

/** Answers are calculated, without library articles. The chat is a single page. */
export function addAdviceHandlers({ setHandler }: Router, tables: Tables): void {
  setHandler(adviceEndpoints.askAssistant, ({ userId, body }) => {
    const profile = requireRecord(tables, 'dogs', userId, body.dogId, 'member');
    const dogSamples = requireDogSamples(tables, userId, body.dogId);
    const { days } = summarizeDays(dogSamples, addDays(dogSamples.today, -1), WINDOW_DAY_COUNT);
    const dog = buildDogData(profile, { days, reminders: [] }, dogSamples.today);
    const { units } = tables.users.find(({ user }) => user.id === userId)!.user;
    const { question, planKind } = resolveQuestion(body, profile.name);
    const text = appendVetNote(calculateAnswer({ dog, units, question, recentMessages: [] }, []));
    const userMessage: AiMessage = {
      id: randomUUID(),
      dogId: body.dogId,
      userId,
      role: 'user',
      text: question,
      ts: tables.clock.getNow().toISOString(),
      planKind: null,
      source: null,
    };
    const answer: AiMessage = {
      ...userMessage,
      id: randomUUID(),
      role: 'assistant',
      text,
      planKind,
      source: 'calculated',
    };
    tables.aiMessages.push(userMessage, answer);
    return answer;
  });
  setHandler(adviceEndpoints.listMessages, ({ userId, query }) => {
    requireRecord(tables, 'dogs', userId, query.dogId, 'member');
    const items = tables.aiMessages.filter(({ dogId }) => dogId === query.dogId).reverse();
    return { items, nextCursor: null };
  });
}
