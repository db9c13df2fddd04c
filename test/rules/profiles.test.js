import {
  CHILD_SUPPORT_STATUSES,
  DAY_PERIODS,
  LANGUAGES,
  MARRIAGE_INTENTS,
  NOTIFICATION_TOGGLES,
  WEEKDAYS,
} from '@hidamari/functions/domain/enums.js';
import {
  MAX_CHILD_AGE,
  MAX_CHILDREN_COUNT,
  MAX_HEIGHT_CM,
  MAX_INTRO_LENGTH,
  MAX_OCCUPATION_LENGTH,
  MAX_PARENT_TEXT_LENGTH,
  MIN_HEIGHT_CM,
} from '@hidamari/functions/domain/limits.js';
import { deleteField, doc, updateDoc } from 'firebase/firestore';
import { getRulesVerdict, setUpRulesEnvironment } from '../support/rules/setUpRulesEnvironment.js';

const { getFirestoreAs, seedDocuments } = setUpRulesEnvironment();

const BLANK_PROFILE = {
  userId: 'owner',
  intro: '',
  heightCm: null,
  occupation: null,
  marriageIntent: null,
  childrenCount: null,
  childrenAges: [],
  livesWithChildren: null,
  childPersonality: null,
  pastMarriageLessons: null,
  partnerHopes: null,
  childSupport: null,
  freeTimeSlots: [],
};
const PARENT_TEXT_FIELDS = ['childPersonality', 'pastMarriageLessons', 'partnerHopes'];
const createText = (length) => '😊\nあa'.repeat(length).slice(0, length - 2) + 'aa';

function seedOwner(userOverrides) {
  return seedDocuments({
    'users/owner': { status: 'active', eligibility: 'parent', ...userOverrides },
    'users/other': { status: 'active', eligibility: 'parent' },
    'profiles/owner': BLANK_PROFILE,
    'settings/owner': {
      language: 'ja',
      notifications: Object.fromEntries(NOTIFICATION_TOGGLES.map((toggle) => [toggle, true])),
    },
  });
}

function getUpdateVerdict(path, changes, callerId = 'owner') {
  return getRulesVerdict(updateDoc(doc(getFirestoreAs(callerId), path), changes));
}

beforeEach(() => seedOwner());

describe('profiles', () => {
  test('the owner saves every field at its limit, with emoji and line breaks', async () => {
    const verdict = await getUpdateVerdict('profiles/owner', {
      intro: createText(MAX_INTRO_LENGTH),
      heightCm: MAX_HEIGHT_CM,
      occupation: createText(MAX_OCCUPATION_LENGTH),
      childrenCount: MAX_CHILDREN_COUNT,
      childrenAges: Array(MAX_CHILDREN_COUNT).fill(MAX_CHILD_AGE),
      livesWithChildren: true,
      ...Object.fromEntries(
        PARENT_TEXT_FIELDS.map((field) => [field, createText(MAX_PARENT_TEXT_LENGTH)]),
      ),
      freeTimeSlots: WEEKDAYS.flatMap((day) => DAY_PERIODS.map((period) => `${day}-${period}`)),
    });
    expect(verdict).toBe('allowed');
  });

  test.each([
    BLANK_PROFILE,
    { heightCm: MIN_HEIGHT_CM },
    { childrenCount: 2, childrenAges: [0, null] },
    ...MARRIAGE_INTENTS.map((marriageIntent) => ({ marriageIntent })),
    ...CHILD_SUPPORT_STATUSES.map((childSupport) => ({ childSupport })),
  ])('the owner saves %j', async (changes) => {
    expect(await getUpdateVerdict('profiles/owner', changes)).toBe('allowed');
  });

  test.each([
    ['intro', MAX_INTRO_LENGTH],
    ['occupation', MAX_OCCUPATION_LENGTH],
    ...PARENT_TEXT_FIELDS.map((field) => [field, MAX_PARENT_TEXT_LENGTH]),
  ])('%s longer than %i is denied', async (field, maxLength) => {
    const changes = { [field]: `${createText(maxLength)}a` };
    expect(await getUpdateVerdict('profiles/owner', changes)).toBe('denied');
  });

  test.each([
    { userId: 'other' },
    { role: 'moderator' },
    { intro: null },
    { occupation: deleteField() },
    { heightCm: MIN_HEIGHT_CM - 1 },
    { heightCm: MAX_HEIGHT_CM + 1 },
    { heightCm: 160.5 },
    { heightCm: '160' },
    { marriageIntent: 'unknown' },
    { childSupport: 'unknown' },
    { livesWithChildren: 'yes' },
    { childrenCount: 0 },
    { childrenCount: MAX_CHILDREN_COUNT + 1 },
    { childrenCount: 1, childrenAges: [4, 8] },
    { childrenCount: 2, childrenAges: [4, MAX_CHILD_AGE + 1] },
    { childrenCount: 1, childrenAges: ['4'] },
    { childrenAges: [4] },
    { freeTimeSlots: ['mon-night'] },
    { freeTimeSlots: ['mon-morning', 'mon-morning'] },
  ])('%j is denied', async (changes) => {
    expect(await getUpdateVerdict('profiles/owner', changes)).toBe('denied');
  });

  test.each([
    [0, 'allowed'],
    [1, 'denied'],
  ])("an open member's childrenCount of %i is %s", async (childrenCount, expectedVerdict) => {
    await seedOwner({ eligibility: 'open' });
    expect(await getUpdateVerdict('profiles/owner', { childrenCount })).toBe(expectedVerdict);
  });
});

describe('settings', () => {
  test.each([
    ...LANGUAGES.map((language) => ({ language })),
    ...NOTIFICATION_TOGGLES.map((toggle) => ({ [`notifications.${toggle}`]: false })),
  ])('the owner saves %j', async (changes) => {
    expect(await getUpdateVerdict('settings/owner', changes)).toBe('allowed');
  });

  test.each([
    { language: 'fr' },
    { 'notifications.likes': 'no' },
    { 'notifications.offers': true },
    { notifications: {} },
    { role: 'moderator' },
  ])('%j is denied', async (changes) => {
    expect(await getUpdateVerdict('settings/owner', changes)).toBe('denied');
  });
});

describe.each([
  ['profiles/owner', { intro: 'Hello' }],
  ['settings/owner', { language: 'en' }],
])('a valid update of %s', (path, changes) => {
  test.each(['other', null])('is denied to the caller %s', async (callerId) => {
    expect(await getUpdateVerdict(path, changes, callerId)).toBe('denied');
  });

  test.each(['suspended', 'removed', 'deleting'])('is denied to a %s owner', async (status) => {
    await seedOwner({ status });
    expect(await getUpdateVerdict(path, changes)).toBe('denied');
  });
});
