import { screen } from '@testing-library/react-native';
import { fixtures, renderApp } from '../../../test/support/app/index.js';

async function openBasicInfo(memberOptions) {
  const member = await fixtures.createMember(memberOptions);
  const app = await renderApp({
    member,
    faults: ({ holdOperation }) => holdOperation('searchMembers'),
  });
  await app.pressControl('Me');
  await app.pressControl('Basic info');
  await screen.findByDisplayValue(member.nickname);
  return { app, member };
}

test('saves a nickname and shows it exactly as typed in a translated sentence', async () => {
  const { app } = await openBasicInfo();
  await app.fillField('Nickname', '<b>{{age}}</b>');

  await app.pressControl('Save');

  await app.waitForText(/^<b>\{\{age\}\}<\/b>, \d\d$/);
});

test('locks gender and birth date once the ID is approved', async () => {
  await openBasicInfo({ idStatus: 'approved' });

  expect(screen.getByText('12 May 1988 · Female')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Date of birth' })).not.toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Male' })).not.toBeOnTheScreen();
});

test("clears the children's details only after a confirmation", async () => {
  const profile = { childrenCount: 1, childrenAges: [4] };
  const { app, member } = await openBasicInfo({ profile });
  await app.pressControl('I have no children but want to meet a parent');
  await app.pressControl('Save');
  await app.waitForText('Remove details of your children?');
  expect(await fixtures.readDocument(`profiles/${member.uid}`)).toMatchObject(profile);

  await app.pressControl('Remove and save');

  await app.waitForText('Basic info saved');
  expect(await fixtures.readDocument(`profiles/${member.uid}`)).toMatchObject({ childrenCount: 0 });
});

test('keeps the input after a failed save, and asks before leaving', async () => {
  const { app } = await openBasicInfo();
  app.failOperation('updateBasicInfo');
  await app.fillField('Nickname', 'Hana');
  await app.pressControl('Save');
  await screen.findByRole('button', { name: 'Retry' });

  await app.pressControl('Back');
  await app.waitForText('Discard your changes?');
  await app.pressControl('Cancel');

  expect(await screen.findByDisplayValue('Hana')).toBeOnTheScreen();
});
