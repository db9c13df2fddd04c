import { MAX_NICKNAME_LENGTH } from '../../domain/limits.js';
import { readMemberEmail } from '../members/authUsers.js';
import { writeUserChanges } from '../members/memberSearchIndex.js';
import { readMemberSources } from '../members/memberSources.js';
import { buildNewMemberDocuments } from '../members/newMemberDocuments.js';
import { writeAuditEntry } from './auditLog.js';
import { assertMemberPresent, assertNotCaller } from './targets.js';

const STAFF_COLLECTION_NAMES = ['users', 'profiles', 'settings'];

/** Staff who never signed up as members get the documents that the app needs, with no details. */
function createStaffDocuments({ firestore, now }, transaction, { memberId, email }) {
  const registration = {
    nickname: email.split('@')[0].slice(0, MAX_NICKNAME_LENGTH),
    gender: null,
    birthDate: null,
    prefecture: null,
    eligibility: 'open',
    language: 'ja',
  };
  const { user, profile, settings } = buildNewMemberDocuments(memberId, registration, now);
  const staffFields = { role: 'moderator', visibility: 'private', onboardingStep: 'done' };
  transaction
    .create(firestore.doc(`users/${memberId}`), { ...user, ...staffFields })
    .set(firestore.doc(`profiles/${memberId}`), profile)
    .set(firestore.doc(`settings/${memberId}`), settings);
}

function writeRole(context, transaction, { sources, email, role }) {
  const { firestore } = context;
  const { memberId, user } = sources;
  if (!user && email && role === 'moderator') {
    createStaffDocuments(context, transaction, { memberId, email });
    return;
  }
  assertMemberPresent(user);
  if (user.birthDate === null) {
    // Former staff have not passed the age and eligibility checks, so they do not become members.
    for (const name of STAFF_COLLECTION_NAMES)
      transaction.delete(firestore.doc(`${name}/${memberId}`));
  } else {
    writeUserChanges(firestore, transaction, sources, { role });
  }
}

/** Sets the role in the user document and the custom claim. Moderator access needs both. */
export async function changeModeratorRole(context, { memberId, isModerator }) {
  const { firestore, auth } = context;
  assertNotCaller(context, memberId);
  const email = await readMemberEmail(context, memberId);
  const role = isModerator ? 'moderator' : 'member';

  await firestore.runTransaction(async (transaction) => {
    const sources = await readMemberSources(firestore, transaction, memberId);
    if (sources.user?.role === role) return;
    writeRole(context, transaction, { sources, email, role });
    writeAuditEntry(context, transaction, {
      action: isModerator ? 'grantModerator' : 'revokeModerator',
      targetId: memberId,
    });
  });
  await auth.setCustomUserClaims(memberId, isModerator ? { role } : null);
}
