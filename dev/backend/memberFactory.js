import { randomInt, randomUUID } from 'node:crypto';
import { ONBOARDING_STEPS } from '@hidamari/functions/domain/enums.js';
import { changeModeratorRole } from '@hidamari/functions/src/moderation/moderatorRole.js';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { renderPortrait } from '../art/portraits.js';
import { renderIdCard } from '../seed/renderIdCard.js';
import { TEST_PASSWORD } from '../settings.js';
import { createMemberActions } from './memberActions.js';

const REJECT_REASONS = {
  photo: { code: 'faceNotVisible', note: null },
  id: { code: 'unreadable', note: null },
};

// Letters only: a run of digits in a nickname could be masked as a phone number.
function createSuffix() {
  return randomUUID()
    .slice(0, 8)
    .replace(/\d/g, (digit) => 'ghijklmnop'[digit]);
}

function applyDefaults(options) {
  const suffix = createSuffix();
  return {
    email: `member-${suffix}@example.com`,
    nickname: `Member ${suffix}`,
    gender: 'female',
    birthDate: '1988-05-12',
    prefecture: 'tokyo',
    eligibility: 'parent',
    language: 'en',
    variantIndex: randomInt(56),
    profile: { intro: 'Hello! I like picnics and picture books.' },
    photoCount: 1,
    photoReview: 'approved',
    idStatus: 'approved',
    visibility: 'all',
    onboardingStep: 'done',
    communityIds: [],
    plan: null,
    role: 'member',
    ...options,
  };
}

// ID images are erased on a decision, so only a pending submission needs legible ones.
async function renderIdImages(member) {
  const images = await Promise.all(
    member.idStatus === 'pending'
      ? [renderIdCard(member), renderPortrait({ ...member, photoIndex: 1 })]
      : [renderBlankImage(), renderBlankImage()],
  );
  return images.map((image) => image.toString('base64'));
}

function renderBlankImage() {
  return sharp({ create: { width: 64, height: 64, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
}

/** Creates members in any state by making the calls that they and a moderator would make. */
export function createMemberFactory(backend) {
  const { auth, firestore, callOperation, createContext } = backend;
  const actions = createMemberActions(backend);
  // In the emulator a query in a transaction locks its whole collection, so simultaneous photo
  // writes deadlock for seconds even when they belong to different members.
  const enqueuePhotoWrite = pLimit(1);
  let reviewerPromise;

  async function createAuthUser(email) {
    const { uid } = await auth.createUser({ email, password: TEST_PASSWORD, emailVerified: true });
    return { uid, email, password: TEST_PASSWORD };
  }

  async function createModerator(email) {
    const login = await createAuthUser(email);
    await changeModeratorRole(createContext(), { memberId: login.uid, isModerator: true });
    const { nickname } = (await firestore.doc(`users/${login.uid}`).get()).data();
    return { ...login, nickname };
  }

  async function callAsModerator(operation, input, now) {
    reviewerPromise ??= createModerator(`reviewer-${createSuffix()}@example.com`);
    return callOperation((await reviewerPromise).uid, operation, input, now);
  }

  async function decideReview(operation, input, { decision, rejectReason, now }) {
    if (decision === 'pending') return;
    const reason = decision === 'rejected' ? rejectReason : undefined;
    await callAsModerator(operation, { ...input, decision, reason }, now);
  }

  async function addPhoto({ uid, gender, variantIndex, now }, photoIndex, decision) {
    const photoId = randomUUID();
    const image = await renderPortrait({ gender, variantIndex, photoIndex });
    await enqueuePhotoWrite(async () => {
      await callOperation(
        uid,
        'createPhoto',
        { photoId, imageBase64: image.toString('base64') },
        now,
      );
      const review = { decision, rejectReason: REJECT_REASONS.photo, now };
      await decideReview('decidePhoto', { photoId }, review);
    });
    return photoId;
  }

  async function submitId(member) {
    const { uid, idStatus, now } = member;
    const submissionId = randomUUID();
    const [documentBase64, selfieBase64] = await renderIdImages(member);
    const input = { submissionId, documentType: 'drivingLicence', documentBase64, selfieBase64 };
    await callOperation(uid, 'submitIdDocuments', input, now);
    const review = { decision: idStatus, rejectReason: REJECT_REASONS.id, now };
    await decideReview('decideIdSubmission', { submissionId }, review);
  }

  async function registerMember(member) {
    const { uid, eligibility, gender, birthDate, nickname, prefecture, language } = member;
    const details = { eligibility, gender, birthDate, nickname, prefecture, language };
    const consent = { acceptsChildren: true, hasAcceptedTerms: true, livesWithChildren: null };
    await callOperation(uid, 'createMember', { ...details, ...consent }, member.now);
  }

  async function completeOnboarding({ uid, visibility, onboardingStep, now }) {
    const completedSteps = ONBOARDING_STEPS.slice(0, ONBOARDING_STEPS.indexOf(onboardingStep));
    if (completedSteps.includes('profile')) {
      await callOperation(uid, 'updatePrivacySettings', { visibility }, now);
    }
    if (completedSteps.length > 0) {
      await callOperation(uid, 'completeOnboardingStep', { step: completedSteps.at(-1) }, now);
    }
  }

  async function createMember(options = {}) {
    const member = applyDefaults(options);
    if (member.role === 'moderator') return createModerator(member.email);

    Object.assign(member, await createAuthUser(member.email), { photoIds: [] });
    const { uid } = member;
    await registerMember(member);

    // Written before onboarding ends, so the search index is built without waiting for a trigger.
    await firestore.doc(`profiles/${uid}`).update({ intro: '', ...member.profile });
    for (let photoIndex = 0; photoIndex < member.photoCount; photoIndex += 1) {
      member.photoIds.push(await addPhoto(member, photoIndex, member.photoReview));
    }
    if (member.idStatus !== 'none') await submitId(member);
    for (const communityId of member.communityIds) {
      await callOperation(uid, 'joinCommunity', { communityId }, member.now);
    }
    await completeOnboarding(member);
    if (member.plan) await actions.purchasePlan(uid, member.plan, member.now);
    return member;
  }

  return { createMember, addPhoto, callAsModerator, ...actions };
}
