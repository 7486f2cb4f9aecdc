import type { AdviceSource } from '@roamwell/contracts/advice';
import type { AdviceRequest } from '@roamwell/domain/advice';

export type AdviceModel = {
  /** Selects the label that the app shows on each answer. */
  source: AdviceSource;
  /** Resolves to non-empty markdown, and rejects on any failure. */
  generateAnswer: (request: AdviceRequest) => Promise<string>;
};
