import * as limits from '@hidamari/functions/domain/limits.js';
import { PREFECTURE_IDS } from '@hidamari/functions/domain/prefectures.js';
import { apiOperations } from '@hidamari/functions/src/api/apiOperations.js';
import { parseInput } from '@hidamari/functions/src/api/parseInput.js';
import { uploadOperations } from '@hidamari/functions/src/api/uploadOperations.js';

import { createMatchedPair } from '../support/server/chatFixtures.js';
import { createTestServer } from '../support/server/createTestServer.js';
import { readStoredTexts } from '../support/server/findTraces.js';
import { createValidInputs } from '../support/server/operationInputs.js';
import { createModerator, joinNewCommunity } from '../support/server/safetyFixtures.js';
import { createJpegBase64 } from '../support/server/testImages.js';

const OPERATIONS = { ...apiOperations, ...uploadOperations };
const HUGE_TEXT = 'a'.repeat(200_000);
const HALF_EMOJI_TEXT = 'a\ud83d';
const HUGE_LIST = Array(200_000).fill(null);

const server = createTestServer();
let validInputs, member, applicant, moderator, newAccount, initialTexts;

// A refused image counts towards the hourly upload limit, like any other attempt.
async function readStoredState() {
  return (await readStoredTexts(server)).filter((text) => !/^rateLimits\/\w+_uploads /.test(text));
}

beforeAll(async () => {
  const { woman, man, matchId } = await createMatchedPair(server);
  member = woman;
  applicant = await server.createTestMember({ idStatus: 'none' });
  moderator = await createModerator(server);
  newAccount = await server.createAuthUser();
  validInputs = createValidInputs({
    memberId: man.uid,
    matchId,
    communityId: await joinNewCommunity(server, man),
    imageBase64: await createJpegBase64(),
  });
  initialTexts = await readStoredState();
});
afterAll(() => server.close());

function selectCaller(operation) {
  if (OPERATIONS[operation].access === 'moderator') return moderator;
  return { createMember: newAccount, submitIdDocuments: applicant }[operation] ?? member;
}

function getRefusal(operation, input) {
  return server.callOperation(selectCaller(operation), operation, input).catch((error) => error);
}

function listMalformedValues(fieldName) {
  if (fieldName.endsWith('Base64')) return [-1.5, ['a']];
  if (fieldName.endsWith('Id')) return [-1.5, ['a'], HUGE_TEXT, '', 'users/a', '..', '__a__'];
  if (fieldName.endsWith('Ids')) return [-1.5, 'a', ['users/a'], HUGE_LIST];
  return [-1.5, HUGE_TEXT, HALF_EMOJI_TEXT];
}

function listMalformedInputs(validInput) {
  const fieldCases = Object.keys(validInput).flatMap((fieldName) =>
    listMalformedValues(fieldName).map((value) => [
      fieldName,
      { ...validInput, [fieldName]: value },
    ]),
  );
  return [['', 'text'], ['', 7], ...fieldCases];
}

test('the valid inputs cover every operation and pass its schema', () => {
  expect(Object.keys(validInputs).sort()).toEqual(Object.keys(OPERATIONS).sort());
  for (const [operation, { schema }] of Object.entries(OPERATIONS)) {
    const currentSchema = typeof schema === 'function' ? schema(server.getNow()) : schema;
    expect(() => parseInput(currentSchema, validInputs[operation])).not.toThrow();
  }
});

test.each(Object.keys(OPERATIONS))('%s names each malformed field, once', async (operation) => {
  for (const [fieldName, input] of listMalformedInputs(validInputs[operation])) {
    const { errorCode, details } = await getRefusal(operation, input);

    expect(errorCode).toBe('invalidInput');
    expect(details.issues.map(({ path }) => path.split('.')[0])).toEqual([fieldName]);
  }
});

const exceedLength = (maxLength) => 'あ'.repeat(maxLength + 1);
const longReason = { code: 'other', note: exceedLength(limits.MAX_REVIEW_NOTE_LENGTH) };

test.each([
  ['createMember', 'nicknameTooLong', { nickname: exceedLength(limits.MAX_NICKNAME_LENGTH) }],
  ['createMember', 'birthDateUnderAge', { birthDate: '2009-01-16' }],
  ['updateBasicInfo', 'birthDateOverAge', { birthDate: '1927-01-15' }],
  ['createReport', 'reportNoteTooLong', { note: exceedLength(limits.MAX_REPORT_NOTE_LENGTH) }],
  ['searchMembers', 'ageRangeInvalid', { filters: { minAge: limits.MIN_AGE - 1 } }],
  [
    'searchMembers',
    'tooManyPrefectures',
    { filters: { prefectures: PREFECTURE_IDS.slice(0, 11) } },
  ],
  ['setPinnedCommunities', 'communityPinLimit', { communityIds: ['a', 'b', 'c', 'd'] }],
  [
    'createCommunityProposal',
    'communityNameTooLong',
    { name: exceedLength(limits.MAX_COMMUNITY_NAME_LENGTH) },
  ],
  [
    'createCommunityProposal',
    'communityDescriptionTooLong',
    { description: exceedLength(limits.MAX_COMMUNITY_DESCRIPTION_LENGTH) },
  ],
  ['suspendMember', 'reasonNoteTooLong', { reason: longReason }],
  ['decidePhoto', 'reasonNoteTooLong', { reason: longReason }],
  ['getChatPartners', 'invalid', { memberIds: Array(31).fill('a') }],
])('%s refuses input just past a limit as %s', async (operation, code, changes) => {
  const refusal = await getRefusal(operation, { ...validInputs[operation], ...changes });

  expect(refusal).toMatchObject({ errorCode: 'invalidInput', details: { issues: [{ code }] } });
});

describe.each([
  ['createPhoto', 'imageBase64'],
  ['submitIdDocuments', 'documentBase64'],
  ['submitIdDocuments', 'selfieBase64'],
])('%s with %s', (operation, fieldName) => {
  test.each([
    ['imageTooLarge', () => Buffer.alloc(limits.MAX_IMAGE_BYTES + 1).toString('base64')],
    ['imageFormatUnsupported', () => 'not base64'],
    ['imageCorrupt', (imageBase64) => imageBase64.slice(0, 200)],
  ])('is refused as %s', async (errorCode, damageImage) => {
    const validInput = validInputs[operation];
    const input = { ...validInput, [fieldName]: damageImage(validInput[fieldName]) };

    expect(await getRefusal(operation, input)).toMatchObject({ errorCode });
  });
});

test('the refusals above changed no document, file or Auth record', async () => {
  expect(await readStoredState()).toEqual(initialTexts);
});
