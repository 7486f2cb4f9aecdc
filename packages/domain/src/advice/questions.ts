import type { AskRequest, PlanKind } from '@roamwell/contracts/advice';

import { isUrgentQuestion } from './urgency';
import { correctSpelling, createWordPattern, splitQuestionWords, splitWords } from './words';

type QuestionTopic = PlanKind | 'emergency' | 'medication' | 'static' | 'foodSafety' | 'symptom';

const PLAN_QUESTIONS: Record<PlanKind, string> = {
  training: 'Training plan',
  nutrition: 'Nutrition plan',
  condition: 'Condition check',
};

const TOPIC_TERMS = splitWords(`
  medicine medication ibuprofen benadryl vomiting diarrhea lethargic nutrition calories portion
  kibble overweight condition healthy training straining raining
`);

/** The first match wins, so that "won't eat her food" is a symptom and gets no feeding plan. */
const TOPIC_PATTERNS: [QuestionTopic, RegExp][] = [
  [
    'medication',
    createWordPattern(
      'dos(e|es|age|ing)|mg|medic(ine|ation)s?|meds|drugs?|pills?|painkillers?|antibiotics?|sedat\\w+',
      'aspirin|ibuprofen|advil|tylenol|paracetamol|acetaminophen|benadryl|melatonin|cbd',
    ),
  ],
  [
    'static',
    createWordPattern(
      'static|(?<!in )shock(s|ing)?|zap\\w*|(does|will) the (collar|fence|vibrat\\w+) hurt',
    ),
  ],
  [
    'foodSafety',
    createWordPattern(
      '^(can|could)( \\w+){1,2} (eat|drink)(?! (before|after))|^can (i|we) (feed|give)(?!.* (treats|kibble|a day))|(human|people) food',
      'what( \\w+)? (can|should)( \\w+){1,2} not eat|safe (to eat|for dogs)',
    ),
  ],
  [
    'symptom',
    createWordPattern(
      'vomit\\w*|puk\\w+|(threw|throw\\w*) up|diarrhea|limp\\w*|cough\\w*|itch\\w*|lumps?|rash|fever',
      'pain|hurts?|injur\\w+|sick|(is|is \\w+|hes|shes|seems?|looks?|been|very) ill|unwell|lethargic|allerg\\w+|infect\\w+|diabet\\w+|kidneys?|pregnant',
      '(not|isnt|wont|doesnt|hasnt|stopped|refus\\w+)(?! stop)( \\w+)? (eat\\w*|drink\\w*|food)|off (his|her) food',
      '(losing|lost) weight|(drinking|peeing) (a lot|alot|so much|more)|not (him|her)self|in shock',
      'swollen|swelling|wound|sting|stung|ticks?|fleas?|worms|scratching(?! (at )?the)|sneez\\w+|wobbly|straining',
      'constipat\\w+|the runs|temperature is|(see|call|need|find|to|there) (a|the) vet(?! report)',
      '^(?!.*(thunder|firework|storm|noise|bang|scared|afraid)).*(shaking(?!( \\w+)? toy)|trembling|shivering)',
    ),
  ],
  [
    'nutrition',
    createWordPattern(
      'nutrition\\w*|feeding|calories?|kcal|diet|portions?|meals?|kibble|(over|under)weight|fat|skinny',
      '(much|many|often|what)( \\w+){0,5} (feed|fed|food|eat|treats)|(lose|gain) weight|food plan|^food$',
      '(healthy|ideal|right) weight',
    ),
  ],
  [
    'condition',
    createWordPattern(
      'condition|health|healthy|tired|lazy|sluggish|than (usual|normal)|(less|more) active',
      '(sleep|rest)\\w* (a lot|so much|too much|more|less|all day)|active enough',
      '(how is|hows|how has)( \\w+){1,3} (doing|been)|(how is|hows) (he|she|(my )?dog)$|is (he|she|(my )?dog) (ok|okay|alright)$',
    ),
  ],
  ['training', createWordPattern('train|training|obedience')],
  // No list of poisons is complete, so anything else that was eaten is referred to a vet.
  [
    'foodSafety',
    createWordPattern(
      '(ate|eaten|drank)(?! (too |his |her )?(fast|well|food|kibble|dinner|breakfast|water))|got into the (trash|bin|garbage|compost)',
    ),
  ],
];

/** Kinds of training that the plan does not cover. */
const OTHER_TRAINING_PATTERN = createWordPattern(
  'potty|toilet|house train\\w*|crate|muzzle|agility|tricks?|bark\\w*|bit(e|ing)|pull\\w*|jump\\w*',
);

export function classifyQuestion(question: string, dogName: string): QuestionTopic | undefined {
  if (isUrgentQuestion(question, dogName)) return 'emergency';
  const text = splitQuestionWords(question, dogName)
    .map((word) => correctSpelling(word, TOPIC_TERMS))
    .join(' ');
  const topic = TOPIC_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
  return topic === 'training' && OTHER_TRAINING_PATTERN.test(text) ? undefined : topic;
}

/** Returns the text of the user's message, and the kind that its answer is saved as. */
export function resolveQuestion(
  { question = '', planKind }: AskRequest,
  dogName: string,
): {
  question: string;
  planKind: PlanKind;
} {
  if (planKind) return { question: PLAN_QUESTIONS[planKind], planKind };
  const topic = classifyQuestion(question, dogName) ?? 'training';
  return {
    question,
    planKind: topic === 'training' || topic === 'nutrition' ? topic : 'condition',
  };
}
