import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fixtures, readStoredText, renderApp } from '../../../test/support/app/index.js';
import {
  completeAnswers,
  createUniqueEmail,
  fillAccount,
  registerMember,
  SIGN_UP_PASSWORD,
  submitSignIn,
} from '../../../test/support/signUpSteps.js';

const platform = Platform.OS;

const waitForStep = (stepNumber) =>
  screen.findByRole('progressbar', { name: `Step ${stepNumber} of 6` });

async function readUserDocument(email) {
  const { uid } = await fixtures.findAuthUser(email);
  return fixtures.readDocument(`users/${uid}`);
}

async function openAccountPage() {
  const app = await renderApp();
  await app.pressControl('Sign up');
  await completeAnswers(app, { platform });
  return app;
}

async function interruptRegistration(email) {
  const app = await renderApp();
  const endFault = app.failOperation('createMember');
  await registerMember(app, { email, platform });
  await app.waitForText('Your address and password are already set.');
  endFault();
  return app;
}

describe('account page', () => {
  test('creates the member, sends a verification e-mail and removes the draft', async () => {
    const email = createUniqueEmail();
    const app = await renderApp();

    await registerMember(app, {
      email: ` ${email.toUpperCase()} `,
      nickname: '{{name}}',
      platform,
    });

    await waitForStep(3);
    expect(await readUserDocument(email)).toMatchObject({
      eligibility: 'parent',
      gender: 'female',
      birthDate: '1990-04-01',
      nickname: '{{name}}',
      prefecture: 'kanagawa',
      onboardingStep: 'photos',
    });
    await waitFor(async () =>
      expect(await fixtures.listEmailLinks(email)).toMatchObject([{ requestType: 'VERIFY_EMAIL' }]),
    );
    expect(await readStoredText()).not.toContain('hidamari:signUp');
  });

  test('counts the characters that the password still needs', async () => {
    const app = await openAccountPage();

    await app.fillField('Password', 'sunny');
    await app.waitForText('3 more characters');

    await app.fillField('Password', 'sunnyday');
    await app.waitForText('That’s long enough');
  });

  test('opens the terms and keeps the typed password', async () => {
    const app = await openAccountPage();
    await app.fillField('Password', SIGN_UP_PASSWORD);

    await app.pressControl('Read the terms of use');
    await app.waitForText(app.t('legal.terms.title'));
    await app.pressControl('Back');

    expect(await screen.findByDisplayValue(SIGN_UP_PASSWORD)).toBeOnTheScreen();
  });

  test('creates no Auth record without consent', async () => {
    const email = createUniqueEmail();
    const app = await openAccountPage();
    await app.fillField('E-mail address', email);
    await app.fillField('Password', SIGN_UP_PASSWORD);

    await app.pressControl('Create account');

    await app.waitForText('Please agree before you continue.');
    expect(await fixtures.findAuthUser(email)).toBeNull();
  });

  test('offers sign-in for an address that already has an account', async () => {
    const { email } = await fixtures.createMember({ onboardingStep: 'photos', idStatus: 'none' });
    const app = await renderApp();
    await registerMember(app, { email, platform });
    await app.waitForText('This e-mail address already has an account.');

    await app.pressControl('Sign in with this address');

    await app.waitForText('Welcome back');
    expect(screen.getByDisplayValue(email)).toBeOnTheScreen();
  });

  test('leaves no Auth record or draft for a barred address', async () => {
    const { uid, email } = await fixtures.createMember();
    const reason = { code: 'spam', note: null };
    await fixtures.callAsModerator('suspendMember', { memberId: uid, reason });
    await fixtures.callOperation({ uid }, 'eraseMemberData');
    const app = await renderApp();

    await registerMember(app, { email, platform });

    await app.waitForText('Account unavailable');
    await app.pressControl('OK');
    await app.waitForText('Meet someone who welcomes your family');
    expect(await fixtures.findAuthUser(email)).toBeNull();
    expect(await readStoredText()).not.toContain(email);
  });

  test('deletes the Auth record when the server finds the person under age', async () => {
    const email = createUniqueEmail();
    const app = await renderApp();
    const issues = [{ path: 'birthDate', code: 'birthDateUnderAge' }];
    app.failOperation('createMember', 'invalidInput', { issues });

    await registerMember(app, { email, platform });

    await app.waitForText('You must be 18 or older to join.');
    expect(await fixtures.findAuthUser(email)).toBeNull();
  });
});

describe('resuming', () => {
  test('reopens the account page after a restart, without the password', async () => {
    const email = createUniqueEmail();
    const app = await openAccountPage();
    await fillAccount(app, { email });
    await app.waitForStoredText(email);

    await app.restart();

    expect(await screen.findByDisplayValue(email)).toBeOnTheScreen();
    expect(await readStoredText()).not.toContain(SIGN_UP_PASSWORD);
    await app.pressControl('Back');
    expect(await screen.findByDisplayValue('Aoi')).toBeOnTheScreen();
  });

  test('retries createMember with the existing Auth record after a restart', async () => {
    const email = createUniqueEmail();
    const app = await interruptRegistration(email);
    await app.restart();

    await app.pressControl('Create account');

    await waitForStep(3);
    expect(await readUserDocument(email)).toMatchObject({ nickname: 'Aoi' });
  });

  test('starts at Eligibility on another phone when only the Auth record exists', async () => {
    const email = createUniqueEmail();
    await interruptRegistration(email);
    const app = await renderApp();

    await submitSignIn(app, { email, password: SIGN_UP_PASSWORD });
    await completeAnswers(app, { nickname: 'Mio', platform });
    await app.pressControl(app.t('onboarding.account.consent'));
    await app.pressControl('Create account');

    await waitForStep(3);
    expect(await readUserDocument(email)).toMatchObject({ nickname: 'Mio' });
  });

  test('opens the step that the server recorded, with Back leading to Basic info', async () => {
    const member = await fixtures.createMember({ onboardingStep: 'profile', idStatus: 'none' });
    const app = await renderApp({ member });
    await app.waitForText('Who can see your profile?');

    await app.pressControl('Back');
    await waitForStep(3);
    await app.pressControl('Back');

    expect(await screen.findByDisplayValue(member.nickname)).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('signs out in mid sign-up and erases the draft', async () => {
    const app = await interruptRegistration(createUniqueEmail());

    await app.pressControl('Account options');
    await app.pressControl('Sign out');
    await app.waitForText(app.t('settings.signOut.title'));
    await app.pressControl('Sign out');

    await app.waitForText('Meet someone who welcomes your family');
    expect(await readStoredText()).toBe('');
  });

  test('opens the tabs when ID verification is skipped', async () => {
    const member = await fixtures.createMember({
      onboardingStep: 'verification',
      idStatus: 'none',
    });
    const app = await renderApp({ member });

    await app.pressControl('Skip for now');

    expect(await screen.findByRole('tab', { name: 'Search' })).toBeSelected();
  });
});
