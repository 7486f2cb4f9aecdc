import { expect, test } from 'vitest';

import { isUrgentQuestion } from './urgency';

const URGENT_QUESTIONS = {
  breathing: [
    'he can’t breathe',
    'HE CANT BREATH HELP',
    'trouble breathign',
    'shes breething really fast',
    'brething wierd',
    'not breathing',
    'i think hes chocking',
    'gasping for air',
    'her gums look kind of blue',
    'strugling to breath',
  ],
  collapse: [
    'she just colapsed',
    'collasped in the yard',
    'he passed out',
    'he cant walk',
    'my dog isnt responding',
    'wont wake up',
    "can't stand up",
    'unconcious!!!',
    'fell over and isnt moving',
  ],
  seizure: [
    'having a siezure',
    'seisure what do i do',
    'he had a seezure',
    'sezure',
    'she is siezing',
    'convulsing',
    'had a fit',
    'drooling and his eyes rolled back',
    'shaking uncontrolably',
    'seziure',
  ],
  abdomen: [
    'swollen abdomen',
    'her tummy is swolen',
    'stomache is rock hard',
    'his belly looks huge',
    'bloted',
    'keeps trying to throw up but nothing comes out',
    'keeps retching and nothing comes up',
  ],
  heat: [
    'heatstroke?',
    'heat-stroke',
    'panting like crazy and wobbly',
    'heat strok',
    'i think he overheeted',
    'was left in a hot car',
  ],
  bleeding: ['bleeding alot', 'paw wont stop bleding', 'theres blood everywhere', 'bleeeeeding'],
  vehicle: [
    'hit by a car',
    'a truck just hit her',
    'got ran over',
    'a car got him',
    'clipped by a van but seems ok',
    'hit by a cra',
  ],
  injury: ['got attacked by a coyote', 'he fell off the balcony', 'i think his leg is broken'],
  blockage: ['he cant pee', 'he swallowed a sock', 'something stuck in his throat'],
  poison: [
    'she ate a mushroom in the yard',
    'ate my edibles',
    'gave him the wrong pills',
    'ate a pack of aspirin',
    'how do i make him throw up',
    'ate choclate',
    'CHOCOLATE!!',
    'chcolate cake',
    'stole some choccy',
    'xylitol',
    'zylitol gum',
    'xilatol',
    'ate sugar-free gum',
    '3grapes',
    'ate a garpe',
    'ate some graps',
    'raisens',
    'rasins',
    'ate an oinon',
    'onoins',
    'licked anti-freeze',
    'antifreze',
    'rat posion',
    'got into the mouse bait',
    'rodent bait',
    'got into the rat stuff',
    'he ate m&ms',
    'got bit by a snake',
    'swalowed my ibuprofin',
  ],
};

test.each(Object.entries(URGENT_QUESTIONS))('flags %s questions', (_category, questions) => {
  expect(questions.filter((question) => !isUrgentQuestion(question, 'Rex'))).toEqual([]);
});

test('does not flag ordinary questions with similar words', () => {
  const questions = [
    '',
    'Nutrition plan',
    'How should the collar fit?',
    'Are collars waterproof?',
    'Tips for raising a puppy',
    'What is your opinion on breeding?',
    'Feeding twice a day?',
    'She has bad breath',
    'He begs while I am cooking',
    'Can he come on the boat?',
    'He chases cars',
    'What do the graphs show?',
    'She loves belly rubs',
    'He keeps sneezing',
    'He is overeating',
    "She won't stand still",
    'Teaching her fetching',
    'The positioning is off',
    'He is not responding to recall',
    'How do I teach an emergency recall?',
    'Collar sizing',
    'He chewed my socks',
    'I gave him his flea pill',
    'The collar battery is dying',
    'The pin is not moving',
    'He ran over the line',
    'Should I use a choke chain?',
    'Is he a good boy?',
    'It is hard breaking this habit',
    'How much should my chocolate lab eat?',
  ];
  expect(questions.filter((question) => isUrgentQuestion(question, 'Rex'))).toEqual([]);
});

test.each([
  'my chocolate lab ate chocolate',
  'he is choking on his choke chain',
  'he ran over the line and got hit',
  'caught by his collar not moving',
])('flags "%s" despite a harmless phrase', (question) => {
  expect(isUrgentQuestion(question, 'Rex')).toBe(true);
});

test.each([
  ['Coco', 'how much should I feed Coco', false],
  ['Bella', "is Bella's collar too tight", false],
  ['Oreo', 'Oreo wont come when called', false],
  ['Oreo', 'Oreo ate an oreo', true],
  ['Brownie', 'he stole two brownies', true],
  ['Coco', 'coco powder all over her face', true],
  ['Bella', "Bella's belly is hard", true],
  ['Rex', 'Rex is fitting', true],
  ['Blue', 'his gums look blue', true],
  ['小白', 'ate grapes', true],
])('with the dog name %s, classifies "%s" as urgent: %s', (dogName, question, expected) => {
  expect(isUrgentQuestion(question, dogName)).toBe(expected);
});
