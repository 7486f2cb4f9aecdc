import type { Units } from '@roamwell/contracts/accounts';
import type { AiMessage, PlanKind } from '@roamwell/contracts/advice';
import type { Article } from '@roamwell/contracts/articles';

import { findRelatedArticles } from './articleSearch';
import { buildConditionCheck } from './conditionCheck';
import type { DogData } from './dogData';
import { formatArticleLink, formatList, joinBlocks } from './formatting';
import { buildNutritionPlan } from './nutritionPlan';
import { classifyQuestion } from './questions';
import { buildTrainingPlan } from './trainingPlan';
import { splitQuestionWords } from './words';

const MAX_LINKED_ARTICLE_COUNT = 3;

const VET_NOTE = "This isn't veterinary advice. See a vet right away for urgent symptoms.";
const EMERGENCY_GUIDE_LINK = formatArticleLink({ id: 'emergencies', title: 'the emergency guide' });
const EMERGENCY_ANSWER = joinBlocks(
  '**This could be an emergency.** Phone your vet or an emergency clinic now.',
  formatList(
    "Tell them your dog's weight, what happened and when.",
    'Bring the packaging of anything that was swallowed.',
    "Don't make your dog vomit or give any medicine unless the vet tells you to.",
  ),
  `First aid for bleeding, overheating and seizures is in ${EMERGENCY_GUIDE_LINK}.`,
);
const MEDICATION_ANSWER =
  "I can't advise on medicines or doses. Ask your vet before you give anything, since many medicines for people are poisonous to dogs.";
const FOOD_SAFETY_ANSWER = joinBlocks(
  "I can't tell whether something is safe to eat. Ask your vet before you offer it. If your dog has already eaten something that isn't meant for dogs, **phone your vet now**.",
  `The most common poisons are in ${EMERGENCY_GUIDE_LINK}.`,
);
const STATIC_ANSWER = joinBlocks(
  "Static can hurt and frighten a dog, so I don't recommend it or suggest a level. Tone is only a sound and Vibrate is a buzz, though either can startle. If your dog seems sore or unwell, take the collar off, use a leash and call your vet.",
  `Start with rewards and ${formatArticleLink({ id: 'warning-tone', title: 'the warning tone' })}, and check ${formatArticleLink({ id: 'collar-fit', title: "the collar's fit" })}.`,
);
const SYMPTOM_INTRODUCTION = joinBlocks(
  `I can't tell what causes a symptom or advise on a medical condition, so please talk to your vet. **Call now if it is sudden, severe or getting worse,** or is listed in ${EMERGENCY_GUIDE_LINK}.`,
  "The figures below may help your vet. They leave out today, and usual figures don't mean that your dog is well.",
);
const NO_ANSWER = joinBlocks(
  "I don't have an answer to that. I can work out a training plan, a nutrition plan or a condition check, and find articles on boundaries, recall, collar fit, fear, exercise and rest.",
  `I can't recognize every emergency. If your dog seems hurt or unwell, phone your vet and see ${EMERGENCY_GUIDE_LINK}.`,
);

/** The whole input of an `AdviceModel`. */
export type AdviceRequest = {
  dog: DogData;
  units: Units;
  /** For a plan request, the plan's name. */
  question: string;
  /** Oldest first. */
  recentMessages: Pick<AiMessage, 'role' | 'text'>[];
};

export const PLAN_BUILDERS: Record<PlanKind, (dog: DogData, units: Units) => string> = {
  training: buildTrainingPlan,
  nutrition: buildNutritionPlan,
  condition: buildConditionCheck,
};

function recommendArticles({ dog, question }: AdviceRequest, articles: Article[]): string {
  // "Training" identifies no subject.
  const topicWords = splitQuestionWords(question, dog.profile.name).filter(
    (word) => word !== 'training',
  );
  const links = findRelatedArticles(articles, topicWords.join(' '))
    .slice(0, MAX_LINKED_ARTICLE_COUNT)
    .map((article) => `${formatArticleLink(article)}: ${article.summary}`);
  return links.length > 0
    ? joinBlocks('This may help, from the Library:', formatList(...links))
    : '';
}

/** Returns markdown: the matching plan, library articles, or a statement that there is neither. */
export function calculateAnswer(request: AdviceRequest, articles: Article[]): string {
  const { dog, units, question } = request;
  const topic = classifyQuestion(question, dog.profile.name);
  switch (topic) {
    case 'emergency':
      return EMERGENCY_ANSWER;
    case 'medication':
      return MEDICATION_ANSWER;
    case 'foodSafety':
      return FOOD_SAFETY_ANSWER;
    case 'static':
      return STATIC_ANSWER;
    case 'symptom':
      return joinBlocks(SYMPTOM_INTRODUCTION, buildConditionCheck(dog));
    case 'training':
      // "How do I train her to stay?" names a subject that an article covers better than the plan.
      return joinBlocks(recommendArticles(request, articles), buildTrainingPlan(dog));
    case undefined:
      return recommendArticles(request, articles) || NO_ANSWER;
    default:
      return PLAN_BUILDERS[topic](dog, units);
  }
}

/** Of the texts that `calculateAnswer` combines, only a plan has a heading or uses the dog's data. */
export function containsPlan(calculatedAnswer: string): boolean {
  return /^## /m.test(calculatedAnswer);
}

/** The note is part of the text, so that a saved plan and every API client carry it. */
export function appendVetNote(answer: string): string {
  return joinBlocks(answer, `> ${VET_NOTE}`);
}
