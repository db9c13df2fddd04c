import { randomInt, randomUUID } from 'node:crypto';
import { ONBOARDING_STEPS } from '@hidamari/functions/domain/enums.js';
import { changeModeratorRole } from '@hidamari/functions/src/moderation/moderatorRole.js';
import sharp from 'sharp';
import { renderPortrait } from '../art/portraits.js';
import { renderIdCard } from '../seed/renderIdCard.js';
import { TEST_PASSWORD } from '../settings.js';
import { createMemberActions } from './memberActions.js';

const REJECT_REASONS = {
  photo: { code: 'faceNotVisible', note: null },
  id: { code: 'unreadable', note: null },
};

function applyDefaults(options) {
  const suffix = randomUUID().slice(0, 8);
  return {
    email: `member-${suffix}@example.com`,
    // Letters only: a run of digits could be masked as a phone number.
    nickname: `Member ${suffix.replace(/\d/g, (digit) => 'ghijklmnop'[digit])}`,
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
  let reviewerPromise;

  async function callAsModerator(operation, input, now) {
    reviewerPromise ??= createMember({ nickname: 'Review team', role: 'moderator' });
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
    await callOperation(
      uid,
      'createPhoto',
      { photoId, imageBase64: image.toString('base64') },
      now,
    );
    const review = { decision, rejectReason: REJECT_REASONS.photo, now };
    await decideReview('decidePhoto', { photoId }, review);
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
    const { email, eligibility, gender, birthDate, nickname, prefecture, language } = member;
    const { uid } = await auth.createUser({ email, password: TEST_PASSWORD, emailVerified: true });
    const details = { eligibility, gender, birthDate, nickname, prefecture, language };
    const consent = { acceptsChildren: true, hasAcceptedTerms: true, livesWithChildren: null };
    await callOperation(uid, 'createMember', { ...details, ...consent }, member.now);
    return uid;
  }

  async function completeOnboarding({ uid, visibility, onboardingStep, now }) {
    for (const step of ONBOARDING_STEPS.slice(0, ONBOARDING_STEPS.indexOf(onboardingStep))) {
      if (step === 'profile')
        await callOperation(uid, 'updatePrivacySettings', { visibility }, now);
      await callOperation(uid, 'completeOnboardingStep', { step }, now);
    }
  }

  async function createMember(options = {}) {
    const member = applyDefaults(options);
    const uid = await registerMember(member);
    Object.assign(member, { uid, password: TEST_PASSWORD, photoIds: [] });

    if (member.role === 'moderator') {
      await changeModeratorRole(createContext(), { memberId: uid, isModerator: true });
      return member;
    }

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
