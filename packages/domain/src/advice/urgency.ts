import { correctSpelling, createWordPattern, splitQuestionWords, splitWords } from './words';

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
  breeching wallowed
`);
const VOCABULARY = [...URGENT_TERMS, ...SIMILAR_WORDS];

/** Matches both groups of alternatives, in either order, with up to four words between them. */
function buildPairSource(first: string, second: string): string {
  const gap = '( \\w+){0,4} ';
  return `(${first})${gap}(${second})|(${second})${gap}(${first})`;
}

/** Everyday uses of urgent words. Only the phrase is masked, so the remaining text still counts. */
const HARMLESS_PHRASE_PATTERN = new RegExp(
  createWordPattern(
    '(?<=(battery|collar|beacon|app|map|pin|dot|gps) )((is |keeps )?dying|(is not|isnt) (moving|responding))',
    'choke (chain|collar)s?|collapsible|fit bit|emergency (recall|(danger )?mode)',
    '(ran|run) over (to|the (line|boundary|fence|flags))',
    'chocolate (labs?|labradors?|spaniel|cocker|dachshund|\\w*(oodle|poo)|colou?red|brown)',
  ),
  'g',
);

const INGESTION_VERBS = 'ate|eaten|chewed|got into|drank|licked';
const HUMAN_MEDICINES =
  'ibuprofen|advil|paracetamol|acetaminophen|tylenol|aspirin|naproxen|aleve|adderall|xanax';

const URGENT_PATTERN = createWordPattern(
  // Breathing trouble
  'chok(e|es|ed|ing)|gasp(s|ing)?|wheez\\w+|suffocat\\w+|drown(ed|ing)|cant get( \\w+)? air',
  'breathing|breathes?',
  buildPairSource('throat|windpipe|mouth', 'stuck|lodged|caught'),
  buildPairSource('face|muzzle|throat|tongue', 'swollen|swell\\w*|puff\\w+'),
  buildPairSource(
    'breaths?',
    'cant|cannot|can t|can not|couldnt|wont|unable|trouble|struggl\\w+|difficult\\w*|hard|hardly|barely|short|shortness|fighting|fast|rapid|shallow|labored',
  ),
  buildPairSource('gums?|tongue|lips', 'blue|bluish|purple|pale|white|gr[ae]y'),
  // Collapse
  '[ck]ol+aps\\w*|unconscious|unresponsive|faint(s|ed|ing)|(pass(ed|es|ing)|past|blacked) out|lifeless',
  '(keeled|fell|falling) over|(went|gone|is) (all )?(limp|floppy)|paraly[sz]ed|dying|emergency',
  '(hes|shes|is he|is she|(he|she|dog) is) dead|no (pulse|heart ?beat)|cpr|acting drunk|staggering',
  '(dragging|cant use)( \\w+){0,2} legs',
  '(cant|cannot|can t|can not|wont|unable to) (even )?(stand(?! (still|being|the|other|my|his|her))|get up(?! on (the|my))|wake|move(?! on( the| a)? (leash|lead|walks?)))',
  '(not|isnt) (waking|moving|conscious|responsive)',
  '(not|isnt) responding(?! (to|when|well))|(cant|cannot|unable to) (even )?walk(?! (him|her|my|the|dog|far|on( the| a)? (leash|lead)))',
  // Seizure
  'eyes( \\w+)? roll\\w+ back',
  '[sc](ei|ie|ee|ea|e)[zs]+h?(ure|ur|our)s?|[sc](ei|ie|ee|ea)[zs]ers?|seiz\\w+|convuls\\w+',
  '(having|had|has) (a |another )?fits?|(hes|shes|dog is|started) fitting|foaming|frothing',
  buildPairSource('shaking|twitching|jerking', 'uncontrol\\w+|violently'),
  // Swollen abdomen
  'bloat\\w*|gdv|w?retching|dry heav\\w+',
  '(trying|tries) to (vomit|puke|throw up|be sick)',
  buildPairSource(
    'stomach|belly|bellys|tummy|tummys|stomachs|abdomen|abdominal|gut|stum+[aei]c?k',
    'swollen|swell\\w*|distended|hard|tight|huge|big|bigger|enlarged|puff\\w+|twisted|blown|balloon\\w*',
  ),
  // Heatstroke
  '(heat|sun) ?stroke|heat exhaustion|over ?heat\\w*|hot car|(cant|wont) cool (down|off)',
  buildPairSource(
    'panting',
    'wobbly|weak|stumbl\\w+|stagger\\w+|drooling|confused|heavily|wont stop|cant stop|in the car',
  ),
  // Heavy bleeding. The amount cannot be judged from text, so any bleeding counts.
  'bleed(s|ing)?|bled|bloody|blood(?! (tests?|work|results?|pressure|sugar))|ha?emorrhag\\w+',
  // Vehicle impact
  '(ran|run|runned) ?over|(got|was|been) (hit|struck)|(hit|struck) by',
  buildPairSource(
    'cars?|truck|van|bus|vehicle|suv|lorry|motorbike|motorcycle|bike|scooter|tractor|atv|driver',
    'hit+|hti|struck|clipped|knocked|bumped|crash\\w*|collision|collided|backed|got (him|her)(?! (in|into|out|used))',
  ),
  '(car|road|traffic) accident|ran (him|her|(my )?dog) over',
  // Injury
  '(attacked|mauled|bit|bitten|kicked|trampled) by(?! (a )?(fleas?|ticks?|mosquito))|(got|was|been) (shot|burned|burnt|scalded|stepped on)|attacked|mauled',
  '(another dog|a dog|coyote|raccoon|fox|bear)( just)? bit',
  buildPairSource('legs?|jaw|spine|hip', 'broke|broken|fractured'),
  'deep (cut|wound|gash)|impaled|quills|screaming|boiling water|strangl\\w+|hanging by|electrocuted|eye( \\w+)? (popped|bulging)',
  '(fell|fallen|jumped) (off|from|out)( \\w+){0,3} (balcony|window|roof|cliff)|fell down( the)? stairs',
  // Urinary blockage
  '(cant|cannot|unable to|straining to|struggling to) (pee|wee|urinate)',
  // Poisons and swallowed objects
  'choc\\w*|overdos\\w+|induce vomiting|make( \\w+){1,2} (vomit|puke|throw up)',
  'swallowed(?! (his|her) (food|kibble|dinner))',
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
    INGESTION_VERBS,
    [
      'pills?|tablets?|meds|medic(ation|ine)s?|drugs|vitamins|antidepressants?|inhaler',
      HUMAN_MEDICINES,
      'edibles?|weed|marijuana|cannabis|thc|vape|nicotine|cigarettes?|alcohol|beer|wine|vodka|whiske?y',
      'gum|coffee|caffeine|dough|trail mix|mince pies?|fruit ?cake|candy|snickers|nutella',
      'mushrooms?|sago|oleander|azalea|yew|foxglove|bulbs?|algae|toad',
      'bleach|detergent|cleaner|pods?|fertili[sz]er|(pest|insect)icide|bait',
      'batter(y|ies)|magnets?|glass|needle|hook|razor|corn ?cob|(chicken|cooked) bones?|(electric\\w*|power) cord',
    ].join('|'),
  ),
  buildPairSource(
    'gave',
    `${HUMAN_MEDICINES}|(my|wrong|many|much|double|extra)( \\w+)? (pills?|meds|medic\\w+|dose)|(pills?|meds|medic\\w+) twice|gum`,
  ),
  buildPairSource('ate|eaten', 'socks?|underwear|tampons?|diapers?'),
);

/** True when `question` mentions an emergency or a poison. A negation ("no chocolate") counts. */
export function isUrgentQuestion(question: string, dogName: string): boolean {
  const words = splitQuestionWords(question, dogName);
  const correctedWords = words.map((word) => correctSpelling(word, VOCABULARY));
  return [words, correctedWords].some((variant) =>
    URGENT_PATTERN.test(variant.join(' ').replace(HARMLESS_PHRASE_PATTERN, '_')),
  );
}
