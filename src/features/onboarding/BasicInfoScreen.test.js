import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { FakeDateTimePicker } from '../../../dev/device/DateTimePicker.fake.js';
import { renderApp } from '../../../test/support/app/index.js';
import { completeEligibility, fillBasicInfo } from '../../../test/support/signUpSteps.js';

const platform = Platform.OS;

async function openBasicInfo() {
  const app = await renderApp();
  await app.pressControl('Sign up');
  await completeEligibility(app);
  return app;
}

test('refuses a nickname of only spaces and zero-width characters', async () => {
  const app = await openBasicInfo();
  await app.fillField('Nickname', ' \u3000\u200b');

  await app.pressControl('Continue');

  await app.waitForText('Enter a nickname.');
});

test('validates an over-long nickname without truncating it', async () => {
  const nickname = `${'あ'.repeat(18)}とうきょう`;
  const app = await openBasicInfo();
  await app.fillField('Nickname', nickname);

  await app.pressControl('Continue');

  await app.waitForText('Use up to 20 characters.');
  const input = screen.getByDisplayValue(nickname);
  expect(input.props.maxLength).toBeUndefined();
});

test('warns that contact details in the nickname are hidden', async () => {
  const app = await openBasicInfo();

  await app.fillField('Nickname', '090-1234-5678');

  await app.waitForText('Contact details in a nickname are hidden from others.');
});

if (platform === 'android') {
  test('keeps the props that would reopen the date dialog stable across renders', async () => {
    const app = await openBasicInfo();
    await app.pressControl('Date of birth');
    const { value, onValueChange, onDismiss } = screen.UNSAFE_getByType(FakeDateTimePicker).props;

    await app.pressControl('Continue');
    await app.waitForText('Choose your date of birth.');

    expect(screen.UNSAFE_getByType(FakeDateTimePicker).props).toEqual(
      expect.objectContaining({ value, onValueChange, onDismiss }),
    );
  });
} else {
  test('ignores the wheels when their sheet is closed without Done', async () => {
    const app = await openBasicInfo();
    await app.pressControl('Date of birth');
    await app.pickDate('1990-04-01');

    await app.pressControl('Close');
    await app.pressControl('Continue');

    await app.waitForText('Choose your date of birth.');
  });
}

test('filters the prefectures by kana', async () => {
  const app = await openBasicInfo();
  await app.pressControl('Prefecture');

  await app.fillField('Search prefectures', 'かながわ');

  await app.waitForTextToDisappear('Hokkaido');
  expect(screen.getByRole('radio', { name: 'Kanagawa' })).toBeOnTheScreen();
});

test('keeps the answers after going back to Eligibility', async () => {
  const app = await openBasicInfo();
  await fillBasicInfo(app, { platform });

  await app.pressControl('Back');
  await app.waitForText('Which describes you?');
  await app.pressControl('Continue');

  expect(await screen.findByDisplayValue('Aoi')).toBeOnTheScreen();
  expect(screen.getByText('1 April 1990')).toBeOnTheScreen();
  expect(screen.getByText('Kanagawa')).toBeOnTheScreen();
});
