import { correctSpelling, createWordPattern, splitWords } from './words';

/** Words of `URGENT_PATTERN` whose misspellings are corrected. */
const URGENT_TERMS = splitWords(`
  breathe breath breathing choking gasping wheezing suffocating trouble struggling difficulty
  labored shallow barely tongue collapse collapsed collapsing unconscious
  unresponsive fainted seizure seizures seizing convulsing convulsion foaming swollen swelling
  bloat bloated distended stomach belly tummy abdomen retching heatstroke stroke exhaustion
  overheated overheating bleed bleeding blood hemorrhage vomiting vehicle truck chocolate
  brownie brownies cocoa xylitol grape grapes raisin raisins sultanas onion onions garlic
  macadamia antifreeze freeze coolant poison poisoned poisoning poisonous rodent rodenticide
  panting ibuprofen paracetamol acetaminophen tylenol swallowed emergency
`);

/** Correctly spelled words that are within a typo of an urgent term. */
const SIMILAR_WORDS = splitWords(`
  breeding breed blending bleeping bleep blend breaking breaching breach bathing creating
  breadth berating cooking chiming chowing grasping gaping sneezing freezing wheeling sizing
  seeing seeking forming framing boat boated blot bloom spelling smelling selling reaching
  fetching catching watching teaching stretching etching matching patching itching retiring
  resting overeating overheard overhead overrated overreacted overreacting grade grades graph
  graphs grace grate grates grave graze grazes gripe raising raises painted brown browse
  convincing consulting confusing confusion conclusion conversion compulsion collars positioned
  positioning prison pointing responsive conscious subconscious trick track trunk strike stoke
  bully belle shadow emergence urgency distanced treating drapes floated gloated roaming wreath wanting painting planting
`);
const VOCABULARY = [...URGENT_TERMS, ...SIMILAR_WORDS];

/** Matches both groups of alternatives, in either order, with up to four words between them. */
function buildPairSource(first: string, second: string): string {
  const gap = '( \\w+){0,4} ';
  return `(${first})${gap}(${second})|(${second})${gap}(${first})`;
}

const URGENT_PATTERN = createWordPattern(
  // Breathing trouble
  'chok(e|es|ed|ing)|gasp(s|ing)?|wheez\\w+|suffocat\\w+|drown(ed|ing)|cant get( \\w+)? air',
  'breathing|breathes?',
  buildPairSource(
    'breaths?',
    'cant|cannot|can t|can not|couldnt|wont|unable|trouble|struggl\\w+|difficult\\w*|hard|hardly|barely|short|shortness|fighting|fast|rapid|shallow|labored',
  ),
  buildPairSource('gums?|tongue|lips', 'blue|bluish|purple|pale|white|gr[ae]y'),
  // Collapse
  '[ck]ol+aps\\w*|unconscious|unresponsive|faint(s|ed|ing)|(pass(ed|es|ing)|past|blacked) out|lifeless',
  '(keeled|fell|falling) over|(went|gone|is) (all )?(limp|floppy)|paraly[sz]ed|dying|emergency(?! recall)',
  '(cant|cannot|can t|can not|wont|unable to) (even )?(stand(?! (still|being|the|other))|get up|wake|move)',
  '(not|isnt) (waking|moving|conscious|responsive)',
  '(not|isnt) responding(?! (to|when|well))|(cant|cannot|unable to) (even )?walk(?! (him|her|my|the|on))',
  // Seizure
  'eyes( \\w+)? roll\\w+ back',
  '[sc](ei|ie|ee|ea|e)[zs]+h?(ure|ur|our)s?|[sc](ei|ie|ee|ea)[zs]ers?|seiz\\w+|convuls\\w+',
  '(having|had|has) (a |another )?fits?|(hes|shes|dog is|started) fitting|foaming|frothing',
  buildPairSource('shaking|twitching|jerking', 'uncontrol\\w+|violently'),
  // Swollen abdomen
  'bloat\\w*|gdv|w?retching|dry heav\\w+',
  buildPairSource(
    'stomach|belly|bellys|tummy|tummys|stomachs|abdomen|abdominal|gut|stum+[aei]c?k',
    'swollen|swell\\w*|distended|hard|tight|huge|big|bigger|enlarged|puff\\w+|twisted|blown|balloon\\w*',
  ),
  // Heatstroke
  '(heat|sun) ?stroke|heat exhaustion|over ?heat\\w*|hot car',
  buildPairSource(
    'panting',
    'wobbly|weak|stumbl\\w+|stagger\\w+|drooling|confused|heavily|wont stop|cant stop',
  ),
  // Heavy bleeding. The amount cannot be judged from text, so any bleeding counts.
  'bleed(s|ing)?|bled|bloody|blood(?! (tests?|work|results?|pressure|sugar))|ha?emorrhag\\w+',
  // Vehicle impact
  '(ran|run|runned) ?over(?! to)|(got|was|been) (hit|struck)|(hit|struck) by',
  buildPairSource(
    'cars?|truck|van|bus|vehicle|suv|lorry|motorbike|motorcycle|bike|scooter|tractor|atv|driver',
    'hit+|hti|struck|clipped|knocked|bumped|crash\\w*|collision|collided|backed|got (him|her)(?! (in|into|out|used))',
  ),
  '(car|road|traffic) accident|ran (him|her|my dog) over',
  // Poisons
  'choc\\w*(?! (labs?|labradors?|poodle|spaniel)\\b)',
  'chok\\w*l\\w*|cocoa|cacao|brownies?|oreos?|m (and |n )?ms|[xz][yi]l+[aeiy]t[aeo]l+|birch sugar|sugar ?(free|less)',
  'grapes?|ra[iy]?[sz][aeio]ns?|sultanas?|currants?|onions?|shallots?|leeks?|garlic|macadamias?',
  'anti ?free?[zs]e?|coolant|ethylene glycol|poison\\w*|toxic|rodenticide|d ?con',
  buildPairSource(
    'rats?|mouse|mice|rodents?|slugs?|snails?',
    'baits?|bate|biat|pellets?|killer|stuff|blocks?',
  ),
  '(rat|mouse)bait|snakebite',
  buildPairSource('(rattle)?snake|adder|copperhead|scorpion', 'bit|bite|bitten|stung'),
  buildPairSource(
    'ate|eaten|swallowed|chewed|got into|drank|gave',
    'pills|meds|medications?|ibuprofen|advil|paracetamol|acetaminophen|tylenol|bleach|gum|batter(y|ies)',
  ),
);

/** True when `question` mentions an emergency or a poison. A negation ("no chocolate") counts. */
export function isUrgentQuestion(question: string): boolean {
  const words = splitWords(question);
  const correctedWords = words.map((word) => correctSpelling(word, VOCABULARY));
  return [words, correctedWords].some((variant) => URGENT_PATTERN.test(variant.join(' ')));
}
