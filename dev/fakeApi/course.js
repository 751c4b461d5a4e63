import {
  buildManifest,
  createDialogue,
  createInflectedForm,
  createWord,
} from './manifestBuilders';

/** Each row is an id, syllables, Arabic script, English and optional Word fields. */
function createWords(rows) {
  return rows.map(([id, syllables, arabicScript, english, overrides]) =>
    createWord({id, syllables, arabicScript, english, ...overrides}),
  );
}

function createHelloLesson() {
  const howAreYouFields = {
    context: 'Ask this right after a greeting.',
    formalEquivalent: 'kayfa ḥāluk',
    inflectedForms: [
      createInflectedForm({syllables: 'iz.ZAY.yik?', arabicScript: 'إزيك؟'}),
      createInflectedForm({
        person: 'group',
        syllables: 'iz.zay.YU.ku?',
        arabicScript: 'إزيكو؟',
      }),
    ],
  };
  return {
    id: 'saying-hello',
    title: 'Saying hello',
    situation: 'You walk in and meet someone you know.',
    outcome: 'greet a friend',
    words: createWords([
      [
        'hello',
        'AH.lan',
        'أهلاً',
        'Hello',
        {context: 'It suits anyone, at any hour.'},
      ],
      [
        'good-morning',
        'ṣa.BĀḤ il-KHĒR',
        'صباح الخير',
        'Good morning',
        {replyWordId: 'good-morning-reply'},
      ],
      [
        'good-morning-reply',
        'ṣa.BĀḤ in-NŪR',
        'صباح النور',
        'Good morning to you too',
      ],
      ['how-are-you', 'iz.ZAY.yak?', 'إزيك؟', 'How are you?', howAreYouFields],
      ['fine', 'ta.MĀM', 'تمام', 'Fine', {formalEquivalent: 'bikhayr'}],
      [
        'goodbye',
        'sa.LĀM',
        'سلام',
        'Bye',
        {context: 'Say it as you leave or hang up.'},
      ],
    ]),
  };
}

function createPolitenessLesson() {
  const inflectedForms = [
    createInflectedForm({
      dependsOn: 'speaker',
      syllables: 'AS.fa',
      arabicScript: 'آسفة',
    }),
  ];
  return {
    id: 'being-polite',
    title: 'Being polite',
    situation: 'Someone holds the door, and you step on their foot.',
    outcome: 'thank someone and apologize',
    words: createWords([
      [
        'thank-you',
        'SHUK.ran',
        'شكراً',
        'Thank you',
        {context: 'Say it after any favour.'},
      ],
      ['sorry', 'Ā.sif', 'آسف', 'Sorry', {inflectedForms}],
      [
        'never-mind',
        'ma3.LISH',
        'معلش',
        'Never mind',
        {context: 'It soothes a small upset.'},
      ],
      ['yes', 'AY.wa', 'أيوه', 'Yes', {formalEquivalent: 'na3am'}],
      ['no', 'LA’', 'لأ', 'No'],
    ]),
  };
}

function createOrderLesson() {
  return {
    id: 'ordering-tea',
    title: 'Ordering tea',
    situation: 'The waiter comes to your table.',
    outcome: 'order a drink',
    words: createWords([
      [
        'tea',
        'SHĀY',
        'شاي',
        'Tea',
        {context: 'It comes strong, in a small glass.'},
      ],
      ['coffee', '’AH.wa', 'قهوة', 'Coffee', {formalEquivalent: 'qahwa'}],
      ['water', 'MAY.ya', 'مية', 'Water', {formalEquivalent: 'mā’'}],
      ['sugar', 'SUK.kar', 'سكر', 'Sugar'],
      ['mint', 'ni3.NĀ3', 'نعناع', 'Mint'],
    ]),
  };
}

function createPaymentLesson() {
  return {
    id: 'paying',
    title: 'Paying',
    situation: 'Your glass is empty and it is time to go.',
    outcome: 'ask for the bill',
    words: createWords([
      ['the-bill', 'il-ḥi.SĀB', 'الحساب', 'The bill'],
      [
        'how-much',
        'bi-KĀM?',
        'بكام؟',
        'How much?',
        {context: 'Ask it about any price.'},
      ],
      ['where', 'FĒN?', 'فين؟', 'Where?', {formalEquivalent: 'ayna'}],
      ['now', 'dil.WA’.ti', 'دلوقتي', 'Now', {formalEquivalent: 'al-ān'}],
      ['money', 'fi.LŪS', 'فلوس', 'Money', {formalEquivalent: 'nuqūd'}],
    ]),
  };
}

function createDoorDialogue() {
  return createDialogue({
    id: 'at-the-door',
    title: 'At the door',
    situation: 'A neighbour knocks in the morning.',
    roles: ['Neighbour', 'Host'],
    lines: [
      ['ṣa.BĀḤ il-KHĒR!', 'صباح الخير!', 'Good morning!'],
      ['ṣa.BĀḤ in-NŪR!', 'صباح النور!', 'Good morning to you too!'],
      ['AH.lan, iz.ZAY.yak?', 'أهلاً، إزيك؟', 'Hello, how are you?'],
      ['ta.MĀM, SHUK.ran', 'تمام، شكراً', 'Fine, thank you.'],
      ['Ā.sif, sa.LĀM!', 'آسف، سلام!', 'Sorry, bye!'],
      ['ma3.LISH, sa.LĀM!', 'معلش، سلام!', 'Never mind, bye!'],
    ],
  });
}

function createCafeDialogue() {
  return createDialogue({
    id: 'a-glass-of-tea',
    title: 'A glass of tea',
    situation: 'You sit down at a street café.',
    roles: ['Waiter', 'Customer'],
    lines: [
      ['AH.lan! ’AH.wa?', 'أهلاً! قهوة؟', 'Hello! Coffee?'],
      ['LA’, SHĀY', 'لأ، شاي', 'No, tea.'],
      ['SUK.kar?', 'سكر؟', 'Sugar?'],
      ['AY.wa, SHUK.ran', 'أيوه، شكراً', 'Yes, thank you.'],
      ['il-ḥi.SĀB dil.WA’.ti?', 'الحساب دلوقتي؟', 'The bill now?'],
      ['AY.wa, bi-KĀM?', 'أيوه، بكام؟', 'Yes, how much?'],
    ],
  });
}

/** Returns a new copy of the fixed course, which a test may edit and pass to `buildManifest`. */
export function createFakeCourse() {
  return {
    units: [
      {
        id: 'greetings',
        title: 'Greetings',
        icon: 'hand-wave',
        lessons: [createHelloLesson(), createPolitenessLesson()],
        dialogue: createDoorDialogue(),
      },
      {
        id: 'cafe',
        title: 'At the café',
        icon: 'tea',
        lessons: [createOrderLesson(), createPaymentLesson()],
        dialogue: createCafeDialogue(),
      },
    ],
  };
}

/** Returns a new copy of the manifest that the fake API starts with. */
export function createFakeManifest() {
  return buildManifest(createFakeCourse());
}
