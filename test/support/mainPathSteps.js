import { randomUUID } from 'node:crypto';
import { backdateIdSubmission, backdatePhotos, openQueueItem } from './moderationSteps.js';
import {
  createUniqueEmail,
  registerMember,
  SIGN_UP_PASSWORD,
  submitIdDocuments,
  submitSignIn,
} from './signUpSteps.js';

export const MAIN_PATH_TIMEOUT_MS = 480_000;

// No other test uses this prefecture, so filtering by it keeps both members on the first page.
const PREFECTURE_NAME = 'Yamanashi';
const GREETING = 'Hello! I like picnics too.';
const REPLY = 'はじめまして。よろしくお願いします！';

function createApplicant(name, gender, communityName) {
  // Letters only: a run of digits in a nickname could be masked as a phone number.
  const suffix = randomUUID()
    .replace(/[^a-f]/g, '')
    .slice(0, 8);
  return {
    gender,
    communityName,
    nickname: `${name} ${suffix}`,
    email: createUniqueEmail(),
    password: SIGN_UP_PASSWORD,
    intro: `I am ${name}, and weekends are for picnics.`,
  };
}

async function confirmSignOut(app) {
  await app.pressControl('Sign out');
  await app.waitForText('Sign out?');
  await app.pressControl('Sign out');
  await app.waitForText(app.t('auth.signUp'));
}

async function signOutMember(app) {
  await app.pressControl('Me');
  await app.pressControl('Settings');
  await confirmSignOut(app);
}

async function signUp(app, applicant, { platform, createPhoto }) {
  await registerMember(app, { ...applicant, prefectureName: PREFECTURE_NAME, platform });

  if (createPhoto) await app.setNextPhoto(await createPhoto(applicant.gender));
  await app.pressControl('Add your main photo');
  await app.waitForText('In review');
  await app.pressControl('Continue');

  await app.fillField('Self-introduction', applicant.intro);
  await app.pressControl('All members');
  await app.pressControl('Continue');

  await app.pressControl(`Join ${applicant.communityName}`);
  await app.pressControl('Continue · 1 joined');

  await submitIdDocuments(app);
  await app.pressControl('Start using Hidamari');
}

async function approveMember(app, fixtures, member) {
  await Promise.all([backdateIdSubmission(fixtures, member), backdatePhotos(fixtures, member)]);

  await openQueueItem(app, 'photos', member.nickname);
  await app.pressControl('Approve');
  await app.waitForText(`${member.nickname}’s photo is approved`);

  await openQueueItem(app, 'idSubmissions', member.nickname);
  await app.pressControl('Approve');
  await app.pressControl('Approve ID');
  await app.waitForText(`${member.nickname} is verified`);
}

async function openProfileFromSearch(app, { nickname, intro }) {
  await app.pressControl('Filters');
  await app.waitForText('Show results');
  await app.pressControl('Prefecture');
  await app.pressControl(PREFECTURE_NAME);
  await app.pressControl('Done');
  await app.pressControl('Show results');
  await app.waitForTextToDisappear('Show results');
  await app.pressControl(new RegExp(`^${nickname}, \\d+$`));
  await app.waitForText(intro);
}

async function sendMessage(app, body) {
  await app.fillField('Message', body);
  await app.pressControl('Send');
  await app.waitForText(body);
  await app.waitForTextToDisappear('Sending…');
}

async function openChat(app, { nickname }) {
  await app.pressControl('Chats');
  await app.pressControl(new RegExp(`^${nickname} · 1 unread`));
  await app.waitForText(app.t('chat.safetyNote'));
}

/**
 * Takes a new mother and father from Welcome to a conversation, and a moderator through their
 * reviews, all on one signed-out `app` in English. `options.createPhoto(gender)` supplies what the
 * picker returns, and `options.platform` is `Platform.OS`.
 */
export async function runMainPath(app, fixtures, options) {
  const woman = createApplicant('Hana', 'female', 'Single mothers');
  const man = createApplicant('Taro', 'male', 'Single fathers');

  for (const applicant of [woman, man]) {
    await signUp(app, applicant, options);
    await signOutMember(app);
    Object.assign(applicant, await fixtures.findAuthUser(applicant.email));
  }

  await submitSignIn(app, await fixtures.createModerator());
  for (const member of [woman, man]) await approveMember(app, fixtures, member);
  await app.pressControl('Tools');
  await confirmSignOut(app);

  await submitSignIn(app, woman);
  await openProfileFromSearch(app, man);
  await app.pressControl('Like');
  await app.waitForText(/^Like sent/);
  await app.pressControl('Back');
  await signOutMember(app);

  await submitSignIn(app, man);
  await openProfileFromSearch(app, woman);
  await app.pressControl('Like back');
  await app.pressControl('Say hello');
  await app.pressControl('Upgrade to message');
  await app.pressControl(/^1 month · /);
  await app.pressControl('Buy 1 month for ¥3,400');
  await sendMessage(app, GREETING);
  await app.pressControl('Back');
  await app.pressControl('Back');
  await signOutMember(app);

  await submitSignIn(app, woman);
  await openChat(app, man);
  await app.waitForText(GREETING);
  await sendMessage(app, REPLY);
  await app.pressControl('Back');
  await signOutMember(app);

  await submitSignIn(app, man);
  await openChat(app, woman);
  await app.waitForText(REPLY);
  await app.pressControl('Back');
  await signOutMember(app);

  return { woman, man };
}

/** Checks what the server holds after `runMainPath`, whose result is `members`. */
export async function expectMainPathOutcome(fixtures, { woman, man }) {
  for (const { uid } of [woman, man]) {
    expect(await fixtures.readDocument(`users/${uid}`)).toMatchObject({
      idStatus: 'approved',
      communityIds: [expect.any(String)],
    });
    expect(await fixtures.listDocuments('photos', 'userId', uid)).toMatchObject([
      { review: 'approved' },
    ]);
  }
  expect(await fixtures.readDocument(`subscriptions/${man.uid}`)).toMatchObject({ plan: 'm1' });

  const { matchId } = await fixtures.readDocument(`chatSummaries/${woman.uid}_${man.uid}`);
  const messages = await fixtures.listDocuments(`matches/${matchId}/messages`);
  expect(messages.sort((first, second) => first.sentAt - second.sentAt)).toMatchObject([
    { senderId: man.uid, body: GREETING, deliveryStatus: 'delivered' },
    { senderId: woman.uid, body: REPLY, deliveryStatus: 'delivered' },
  ]);
}
