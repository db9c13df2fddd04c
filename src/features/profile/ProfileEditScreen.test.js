import { screen, waitFor } from '@testing-library/react-native';
import { fixtures, renderApp } from '../../../test/support/app/index.js';

const INTRO_LABEL = 'Self-introduction';

const readProfile = (member) => fixtures.readDocument(`profiles/${member.uid}`);
const getInputValue = (label) => screen.getByLabelText(label).props.value;

async function navigateToEditor(app) {
  await app.pressControl('Me');
  await app.pressControl('Edit profile');
  await screen.findByLabelText(INTRO_LABEL);
}

async function openEditor(memberOptions) {
  const member = await fixtures.createMember({ idStatus: 'none', ...memberOptions });
  const app = await renderApp({ member });
  await navigateToEditor(app);
  return { member, app };
}

async function saveProfile(app) {
  await app.pressControl('Save');
  await app.waitForText('Profile saved');
}

describe('saving', () => {
  test('stores a full-width height and a 1,000-character introduction as typed', async () => {
    const intro = '公園🌳が好き。\n\n'.repeat(100);
    const { member, app } = await openEditor();
    await app.fillField(INTRO_LABEL, intro);
    await app.fillField('Height', '１６０');
    await app.waitForText('1,000 / 1,000');
    await saveProfile(app);

    expect(await readProfile(member)).toMatchObject({ intro, heightCm: 160 });
    await app.pressControl('Preview');
    expect(await screen.findByText(intro, { normalizer: (text) => text })).toBeVisible();
  });

  test('names each exceeded limit and keeps the input', async () => {
    const { app } = await openEditor();
    await app.fillField(INTRO_LABEL, 'あ'.repeat(1001));
    await app.fillField('Height', '221');
    await app.pressControl('Save');

    await app.waitForText('Use up to 1,000 characters.');
    await app.waitForText('Enter a whole number from 130 to 220.');
    expect(getInputValue(INTRO_LABEL)).toHaveLength(1001);
  });

  test('stores the family section without touching free time', async () => {
    const { member, app } = await openEditor({ profile: { freeTimeSlots: ['sun-morning'] } });
    await app.pressControl('One more child');
    await app.pressControl('One more child');
    await app.pressControl('Age of child 2');
    await app.pressControl('0');
    await app.pressControl('Apart');
    await app.pressControl('I pay');
    await app.fillField('What they’re like', 'Curious');
    await saveProfile(app);

    expect(await readProfile(member)).toMatchObject({
      childrenCount: 2,
      childrenAges: [null, 0],
      livesWithChildren: false,
      childSupport: 'pays',
      childPersonality: 'Curious',
      freeTimeSlots: ['sun-morning'],
    });
  });

  test('clears every family item again', async () => {
    const profile = {
      childrenCount: 1,
      childrenAges: [4],
      livesWithChildren: true,
      childSupport: 'receives',
      childPersonality: 'Curious',
      pastMarriageLessons: 'Talk early',
      partnerHopes: 'Kindness',
    };
    const { member, app } = await openEditor({ profile });
    await app.pressControl('One fewer child');
    await app.pressControl('Together');
    await app.pressControl('I receive');
    await app.fillField('What they’re like', '');
    await app.fillField('What a past marriage taught me', '\u3000');
    await app.fillField('Hopes and a message for a partner', '');
    await saveProfile(app);

    const blankFields = Object.fromEntries(Object.keys(profile).map((name) => [name, null]));
    expect(await readProfile(member)).toMatchObject({ ...blankFields, childrenAges: [] });
  });

  test('saves changes before opening the preview, which masks contact details', async () => {
    const { app } = await openEditor();
    await app.fillField(INTRO_LABEL, 'Call ０９０ー１２３４ー５６７８');
    await app.waitForText(/hidden from other members/);
    await app.pressControl('Preview');
    await app.pressControl('Save and preview');

    expect(await screen.findByText('Call [•••]')).toBeVisible();
  });

  test('changes who sees the children’s details', async () => {
    const { member, app } = await openEditor();
    await app.pressControl(/shown to ID-verified members/);
    await app.pressControl('Matches only');
    await app.waitForText('Ages and personalities are shown to your matches only.');

    const user = await fixtures.readDocument(`users/${member.uid}`);
    expect(user.childDetailsAudience).toBe('matches');
  });
});

describe('writing', () => {
  test('appends a prompt after the existing introduction', async () => {
    const { app } = await openEditor({ profile: { intro: 'Hello.' } });
    await app.pressControl('Need ideas?');
    await app.pressControl('What matters most in your home?');

    await waitFor(() =>
      expect(getInputValue(INTRO_LABEL)).toBe('Hello.\n\nAs a parent, what matters most to me is '),
    );
  });

  test('gives an open member their own examples and no questions about children', async () => {
    const { member, app } = await openEditor({ eligibility: 'open', profile: {} });
    expect(screen.queryByText('Number of children')).toBeNull();
    await app.pressControl('Need ideas?');
    await app.pressControl('Examples');
    await app.pressControl('Start from this example');
    await saveProfile(app);

    expect(await readProfile(member)).toMatchObject({
      intro: app.t('profile.ideas.examples.easygoing.text'),
      childrenCount: 0,
    });
  });
});

describe('the draft', () => {
  test('survives a restart, while untouched fields follow the saved profile', async () => {
    const { member, app } = await openEditor();
    await app.fillField(INTRO_LABEL, 'Half a sentence');
    await app.waitForStoredText('Half a sentence');
    await fixtures.writeDocument(`profiles/${member.uid}`, { occupation: 'Baker' });
    await app.restart();
    await navigateToEditor(app);

    await app.waitForText('We kept the changes you hadn’t saved.');
    await waitFor(() => expect(getInputValue('Occupation')).toBe('Baker'));
    expect(getInputValue(INTRO_LABEL)).toBe('Half a sentence');
  });

  test('survives a refused save', async () => {
    const { member, app } = await openEditor();
    // The rules validate the whole document, so this value makes them refuse the update.
    await fixtures.writeDocument(`profiles/${member.uid}`, { freeTimeSlots: ['invalid'] });
    await app.fillField(INTRO_LABEL, 'Not lost');
    await app.pressControl('Save');
    await app.waitForText(app.t('errors.permissionDenied'));

    await fixtures.writeDocument(`profiles/${member.uid}`, { freeTimeSlots: [] });
    await saveProfile(app);
    expect((await readProfile(member)).intro).toBe('Not lost');
  });

  test('is dropped only when leaving is confirmed', async () => {
    const { app } = await openEditor({ profile: { intro: 'Saved' } });
    await app.fillField(INTRO_LABEL, 'Unsaved');
    await app.pressControl('Back');
    await app.pressControl('Cancel');
    expect(getInputValue(INTRO_LABEL)).toBe('Unsaved');

    await app.pressControl('Back');
    await app.pressControl('Discard');
    await navigateToEditor(app);
    expect(getInputValue(INTRO_LABEL)).toBe('Saved');
  });

  test('cannot be saved offline, and the screen says why', async () => {
    const { app } = await openEditor();
    await app.goOffline();
    await app.waitForText('Offline · changes can’t be saved');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

test('ends the sign-up step with a required choice of visibility', async () => {
  const member = await fixtures.createMember({ idStatus: 'none', onboardingStep: 'profile' });
  const app = await renderApp({ member });
  await app.fillField(INTRO_LABEL, 'Nice to meet you');
  await app.pressControl('Continue');
  await app.waitForText('Choose who can see your profile.');

  await app.pressControl('Private');
  await app.pressControl('Continue');

  await waitFor(async () =>
    expect(await fixtures.readDocument(`users/${member.uid}`)).toMatchObject({
      visibility: 'private',
      onboardingStep: 'communities',
    }),
  );
  expect((await readProfile(member)).intro).toBe('Nice to meet you');
});

test('adds the family section when eligibility changes to parent during sign-up', async () => {
  const details = {
    nickname: 'Mio',
    prefecture: 'tokyo',
    gender: 'female',
    birthDate: '1990-04-01',
  };
  const member = await fixtures.createMember({
    ...details,
    eligibility: 'open',
    idStatus: 'none',
    onboardingStep: 'profile',
  });
  const app = await renderApp({ member });
  await app.fillField(INTRO_LABEL, 'Still here');
  await fixtures.callOperation(member, 'updateBasicInfo', { ...details, eligibility: 'parent' });

  expect(await screen.findByText('Number of children')).toBeVisible();
  expect(getInputValue(INTRO_LABEL)).toBe('Still here');
});
