import type { ReminderState } from '@roamwell/domain/health';
import type { Generated } from 'kysely';

export type HealthTables = {
  activityBlocks: { dogId: string; epochDay: number; states: Buffer; steps: Buffer };
  healthStates: {
    dogId: string;
    goalMinutes: number;
    evaluatedUntil: Date;
    dueAt: Date;
    revision: Generated<number>;
  };
  healthReminders: ReminderState & { dogId: string; ts: Date };
  healthNotes: {
    dogId: string;
    id: string;
    date: string;
    text: string;
    createdAt: Date;
  };
  weightEntries: { dogId: string; date: string; weightKg: number };
};
