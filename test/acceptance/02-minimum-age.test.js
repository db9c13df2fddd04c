import { computeLatestBirthDate } from '@hidamari/functions/domain/age.js';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { readStoredText, renderApp } from '../support/app/index.js';
import { completeEligibility, fillBasicInfo } from '../support/signUpSteps.js';

async function submitBasicInfo(birthDate) {
  const app = await renderApp();
  await app.pressControl('Sign up');
  await completeEligibility(app);
  await fillBasicInfo(app, { birthDate, platform: Platform.OS });
  await app.pressControl('Continue');
  return app;
}

test('acceptance 2: refuses a 17-year-old and stores nothing about them', async () => {
  const birthYear = computeLatestBirthDate(17, new Date()).slice(0, 4);

  const app = await submitBasicInfo(`${birthYear}-01-01`);

  await app.waitForText('You must be 18 or older to join.');
  expect(screen.queryByText('Create your account')).not.toBeOnTheScreen();
  expect(await readStoredText()).toBe('');
});

test('requires a birth date instead of submitting a prefilled one', async () => {
  const app = await submitBasicInfo(null);

  await app.waitForText('Choose your date of birth.');
  expect(screen.queryByText('Create your account')).not.toBeOnTheScreen();
});

test('accepts a birth date in 1968 and shows the age back', async () => {
  const expectedAge = computeLatestBirthDate(0, new Date()).slice(0, 4) - 1968;
  const app = await submitBasicInfo('1968-01-01');
  await app.waitForText('Create your account');

  await app.pressControl('Back');

  await app.waitForText('1 January 1968');
  await app.waitForText(new RegExp(`^You’re ${expectedAge}\\.`));
});
