import type { DogData } from './dogData';
import { computeEnergyNeed } from './energy';
import {
  describeActivity,
  describeAge,
  escapeMarkdown,
  formatArticleLink,
  formatList,
  joinBlocks,
} from './formatting';
import {
  type ActivityLevel,
  getActivityLevel,
  getLifeStage,
  isPuppyStage,
  type LifeStage,
} from './traits';

type Schedule = {
  weeksPerPhase: number;
  sessionMinutes: number;
  sessionsPerDay: number;
  recallDistanceSteps: number;
  advice: string;
};

const SCHEDULES: Record<LifeStage, Schedule> = {
  youngPuppy: {
    weeksPerPhase: 3,
    sessionMinutes: 2,
    sessionsPerDay: 4,
    recallDistanceSteps: 8,
    advice: 'At this age it is all play. Follow each session with a nap.',
  },
  puppy: {
    weeksPerPhase: 2,
    sessionMinutes: 4,
    sessionsPerDay: 3,
    recallDistanceSteps: 16,
    advice: 'Puppies lose focus quickly. Skip jumps while joints are growing.',
  },
  adult: {
    weeksPerPhase: 1,
    sessionMinutes: 10,
    sessionsPerDay: 2,
    recallDistanceSteps: 30,
    advice: 'Train before meals, and stop while your dog still wants more.',
  },
  senior: {
    weeksPerPhase: 2,
    sessionMinutes: 7,
    sessionsPerDay: 2,
    recallDistanceSteps: 16,
    advice:
      'For a senior, choose level ground with good grip, and check that your dog can hear the tone.',
  },
};

/** `loadFactor` scales the session length and the recall distance. */
const ACTIVITY_ADJUSTMENTS: Record<ActivityLevel, { loadFactor: number; advice: string }> = {
  sedentary: { loadFactor: 0.6, advice: 'Stay at a slow walk, with a rest between tries.' },
  inactive: { loadFactor: 0.75, advice: 'Keep the pace easy, and warm up with a short stroll.' },
  moderate: { loadFactor: 1, advice: 'Start each session with a few minutes of sniffing.' },
  active: { loadFactor: 1.4, advice: 'Let off steam first, and use tug or fetch as a reward.' },
};

type Phase = { title: string; boundary: string; recall: string };

function listPhases(recallDistanceSteps: number, isPuppy: boolean): Phase[] {
  return [
    {
      title: 'Learn the sounds',
      boundary: 'Indoors, send Tone, turn away together and give a treat.',
      recall: 'From two steps away, send Recall, call once and reward.',
    },
    {
      title: 'Move outside',
      boundary: 'Walk toward flags along the edge on a leash. At the tone, turn back and reward.',
      recall: `Build up to ${Math.round(recallDistanceSteps / 2)} steps on a long line.`,
    },
    {
      title: 'Add distractions',
      boundary: 'On a long line, reward turning back while a friend walks past outside.',
      recall: `Call away from a smell or a toy, from up to ${recallDistanceSteps} steps.`,
    },
    isPuppy
      ? {
          title: 'Make it a habit',
          boundary: 'Practice on every side. Keep the long line on until your puppy has grown up.',
          recall: 'Take turns calling with a friend, in a new quiet spot each week.',
        }
      : {
          title: 'Supervised freedom',
          boundary: 'Let the line trail while you watch. Remove it after a week with no crossing.',
          recall: 'Send Recall without calling, reward well, then release to play.',
        },
  ];
}

function formatWeeks(phaseIndex: number, weeksPerPhase: number): string {
  const lastWeek = (phaseIndex + 1) * weeksPerPhase;
  return weeksPerPhase === 1
    ? `Week ${lastWeek}`
    : `Weeks ${lastWeek - weeksPerPhase + 1}–${lastWeek}`;
}

export function buildTrainingPlan(dog: DogData): string {
  const { profile, summary } = dog;
  const lifeStage = getLifeStage(profile);
  const schedule = SCHEDULES[lifeStage];
  const { loadFactor, advice } = ACTIVITY_ADJUSTMENTS[getActivityLevel(summary)];
  const sessionMinutes = Math.ceil(schedule.sessionMinutes * loadFactor);
  const phases = listPhases(
    Math.round(schedule.recallDistanceSteps * loadFactor),
    isPuppyStage(lifeStage),
  );
  return joinBlocks(
    `## Training plan for ${escapeMarkdown(profile.name)}`,
    `Practice for **${phases.length * schedule.weeksPerPhase} weeks**, in **${schedule.sessionsPerDay} sessions of ${sessionMinutes} minutes** a day. Move on when nine tries out of ten go well.`,
    summary.openReminders.length > 0 &&
      '**Health shows a recent change.** Run a Condition check first, and wait if your dog seems unwell.',
    formatList(
      "Keep your dog's feedback set to Tone while you train.",
      schedule.advice,
      advice,
      `Reward with praise, play and up to ${computeEnergyNeed(dog).treatKcal} kcal of treats a day.`,
    ),
    ...phases.flatMap(({ title, boundary, recall }, index) => [
      `### ${formatWeeks(index, schedule.weeksPerPhase)}: ${title}`,
      formatList(`**Boundary:** ${boundary}`, `**Recall:** ${recall}`),
    ]),
    '### What this assumes',
    formatList(
      `Your dog is ${describeAge(profile.ageMonths)}, healthy and new to the collar.`,
      describeActivity(summary),
    ),
    `The Library has each step of ${formatArticleLink({ id: 'boundary-training', title: 'boundary training' })} and ${formatArticleLink({ id: 'recall', title: 'recall' })}.`,
  );
}
