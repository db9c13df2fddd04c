import { screen } from '@testing-library/react-native';
import { readStoredText, renderApp } from '../support/app/index.js';

test('acceptance 1: blocks sign-up with an explanation when partners with children are not accepted', async () => {
  const app = await renderApp();
  await app.pressControl('Sign up');
  await app.pressControl('I have children');

  await app.pressControl('Continue');

  await app.waitForText('Hidamari is only for people who accept a partner with children.');
  expect(screen.getByText(/we can’t sign you up without it/)).toBeOnTheScreen();
  expect(screen.queryByText('Tell us the basics')).not.toBeOnTheScreen();
  expect(await readStoredText()).toBe('');
});

test('continues to Basic info once the box is ticked after a refusal', async () => {
  const app = await renderApp();
  await app.pressControl('Sign up');
  await app.pressControl('I have no children but want to meet a parent');
  await app.pressControl('Continue');
  await app.waitForText(/we can’t sign you up without it/);

  await app.pressControl('I accept partners with children');
  await app.pressControl('Continue');

  await app.waitForText('Tell us the basics');
  expect(screen.queryByText('Do you live with your children?')).not.toBeOnTheScreen();
});
