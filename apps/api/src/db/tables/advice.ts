import type { AiMessage, Plan } from '@roamwell/contracts/advice';
import type { Generated } from 'kysely';

export type AdviceTables = {
  aiMessages: Omit<AiMessage, 'id' | 'ts'> & {
    id: Generated<string>;
    sequenceNumber: Generated<number>;
    ts: Date;
  };
  plans: Omit<Plan, 'createdAt'> & { createdAt: Date };
};
