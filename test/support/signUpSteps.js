import { randomUUID } from 'node:crypto';

export const SIGN_UP_PASSWORD = 'sunny-porch-42';

export const createUniqueEmail = () => `new-${randomUUID().slice(-12)}@example.com`;

export async function completeEligibility(app, { eligibility = 'parent' } = {}) {
  await app.pressControl(app.t(`onboarding.eligibility.${eligibility}`));
  await app.pressControl(app.t('onboarding.eligibility.acceptsChildren'));
  await app.pressControl(app.t('common.continue'));
  await app.waitForText(app.t('onboarding.basicInfo.title'));
}

/** Android's dialog confirms the date itself; elsewhere the sheet has a Done button. */
export async function pickBirthDate(app, birthDate, platform) {
  await app.pressControl(app.t('onboarding.basicInfo.birthDate'));
  await app.pickDate(birthDate);
  if (platform !== 'android') await app.pressControl(app.t('common.done'));
}

export async function fillBasicInfo(app, options = {}) {
  const { gender = 'female', birthDate = '1990-04-01', nickname = 'Aoi', platform } = options;
  await app.pressControl(app.t(`common.genders.${gender}`));
  if (birthDate) await pickBirthDate(app, birthDate, platform);
  await app.fillField(app.t('onboarding.basicInfo.nickname'), nickname);
  await app.pressControl(app.t('onboarding.basicInfo.prefecture'));
  await app.pressControl(options.prefectureName ?? /^(Kanagawa|神奈川県)$/);
}

/** Goes from Eligibility to the account page. */
export async function completeAnswers(app, options) {
  await completeEligibility(app, options);
  await fillBasicInfo(app, options);
  await app.pressControl(app.t('common.continue'));
  await app.waitForText(app.t('onboarding.account.title'));
}

export async function fillAccount(app, { email, password = SIGN_UP_PASSWORD }) {
  await app.fillField(app.t('auth.email'), email);
  await app.fillField(app.t('auth.password'), password);
  await app.pressControl(app.t('onboarding.account.consent'));
}

/** Goes from Welcome to the submission of the account page. */
export async function registerMember(app, options) {
  await app.pressControl(app.t('auth.signUp'));
  await completeAnswers(app, options);
  await fillAccount(app, options);
  await app.pressControl(app.t('onboarding.account.submit'));
}

/** Goes from Welcome to the submission of the sign-in form. */
export async function submitSignIn(app, { email, password }) {
  await app.pressControl(app.t('auth.signIn.title'));
  await app.waitForText(app.t('auth.signIn.heading'));
  await app.fillField(app.t('auth.email'), email);
  await app.fillField(app.t('auth.password'), password);
  await app.pressControl(app.t('auth.signIn.title'));
}

/** Goes from the verification screen to the review of both photos. */
export async function captureIdDocuments(app) {
  await app.pressControl(app.t('verification.start'));
  await app.pressControl(app.t('verification.capture.shutter'));
  await app.waitForText(app.t('verification.capture.selfie.title'));
  await app.pressControl(app.t('verification.capture.shutter'));
  await app.waitForText(app.t('verification.review.title'));
}

export async function submitIdDocuments(app) {
  await captureIdDocuments(app);
  await app.pressControl(app.t('verification.review.submit'));
  await app.waitForText(app.t('verification.pending.title'));
}
