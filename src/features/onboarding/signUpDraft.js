import { computeAgeInJst } from '@hidamari/functions/domain/age.js';
import { ELIGIBILITIES, GENDERS } from '@hidamari/functions/domain/enums.js';
import { MIN_AGE } from '@hidamari/functions/domain/limits.js';
import { PREFECTURE_IDS } from '@hidamari/functions/domain/prefectures.js';
import * as v from 'valibot';
import { REGISTRATION_ROUTE_NAMES } from './steps.js';

const STORAGE_NAME = 'draft';

const BLANK_DRAFT = {
  routeName: null,
  eligibility: null,
  acceptsChildren: false,
  gender: null,
  birthDate: null,
  nickname: '',
  prefecture: null,
  livesWithChildren: null,
  email: '',
  password: '',
  hasAcceptedTerms: false,
};

// Parsing drops every key that is not listed here, so the password never reaches the storage.
const StoredDraftSchema = v.object({
  routeName: v.nullable(v.picklist(REGISTRATION_ROUTE_NAMES)),
  eligibility: v.nullable(v.picklist(ELIGIBILITIES)),
  acceptsChildren: v.boolean(),
  gender: v.nullable(v.picklist(GENDERS)),
  birthDate: v.nullable(v.pipe(v.string(), v.isoDate())),
  nickname: v.string(),
  prefecture: v.nullable(v.picklist(PREFECTURE_IDS)),
  livesWithChildren: v.nullable(v.boolean()),
  email: v.string(),
  hasAcceptedTerms: v.boolean(),
});

function isRefused({ acceptsChildren, birthDate }, now) {
  return !acceptsChildren || (birthDate !== null && computeAgeInJst(birthDate, now) < MIN_AGE);
}

export function readDraft(storage) {
  return { ...BLANK_DRAFT, ...storage.read(STORAGE_NAME, StoredDraftSchema) };
}

export function removeDraft(storage) {
  return storage.remove(STORAGE_NAME);
}

/** Stores `draft`, or removes the stored one when the answers bar the person from joining. */
export function saveDraft(storage, draft, now) {
  if (isRefused(draft, now)) return removeDraft(storage);
  return storage.write(STORAGE_NAME, v.parse(StoredDraftSchema, draft));
}
