import type { AdviceRequest } from '@roamwell/domain/advice';

/** An `AdviceModel` that takes each answer from `replies`, and fails when there is none. */
export function createFakeAdviceModel() {
  const replies: string[] = [];
  const requests: AdviceRequest[] = [];
  return {
    source: 'languageModel' as const,
    replies,
    requests,
    async generateAnswer(request: AdviceRequest) {
      requests.push(request);
      if (replies.length === 0) throw new Error('replies is empty');
      return replies.shift()!;
    },
  };
}
