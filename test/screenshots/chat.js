import { TEST_LOGINS } from '../../dev/seed/logins.js';
import { waitUntilSettled } from '../support/browser/waitUntilSettled.js';
import * as fixtures from '../support/fixtures/index.js';
import { writeMessageHistory } from '../support/writeMessageHistory.js';

const MINUTE_MS = 60_000;

const TEXTS = {
  en: {
    woman: 'Aoi',
    man: 'Kenji',
    lines: [
      'Hello! I saw we are both in Family camping.',
      'Hi Kenji! We went to Lake Sai in autumn and loved it.',
      'Great spot. Call me on 090-1234-5678',
    ],
    reply: 'Let’s keep chatting here for now',
  },
  ja: {
    woman: 'あおい',
    man: 'けんじ',
    lines: [
      'はじめまして！キャンプがお好きなんですね。',
      'はじめまして！秋に西湖へ行って、すっかりはまりました。',
      'いいところですよね。よければ 090-1234-5678 までどうぞ',
    ],
    reply: 'もう少しここでお話ししましょう',
  },
};

async function createPair(language, manOptions = { plan: 'm1' }) {
  const options = { language, variantIndex: 0, communityIds: ['child-dates-ok', 'family-camping'] };
  const [woman, man] = await Promise.all([
    fixtures.createMember({ ...options, nickname: TEXTS[language].woman }),
    fixtures.createMember({
      ...options,
      ...manOptions,
      nickname: TEXTS[language].man,
      gender: 'male',
    }),
  ]);
  return { woman, man, matchId: await fixtures.createMatch(woman, man) };
}

async function createConversation(language) {
  const pair = await createPair(language);
  const { woman, man, matchId } = pair;
  for (const [lineIndex, line] of TEXTS[language].lines.entries()) {
    const [sender, recipient] = lineIndex % 2 === 0 ? [man, woman] : [woman, man];
    const sentAt = new Date(Date.now() - (20 - lineIndex * 7) * MINUTE_MS);
    await fixtures.sendMessage(sender, recipient, line, sentAt);
  }
  await fixtures.callOperation(man, 'markMessagesRead', { matchId });
  return pair;
}

async function openChat({ openApp, t }, member, partner) {
  const app = await openApp({ member });
  await app.pressControl(t('common.tabs.Chats'));
  await app.pressControl(new RegExp(`^${partner.nickname}`));
  await app.page.getByLabel(t('chat.viewProfileOf', { nickname: partner.nickname })).waitFor();
  return app;
}

export default [
  {
    name: 'list',
    async run({ openApp, t }) {
      const app = await openApp({ member: TEST_LOGINS.woman });
      await app.pressControl(t('common.tabs.Chats'));
      await app.waitForText(t('chat.newMatches'));
      await app.page.locator('[role=button] img[src*="thumbnail"]').last().waitFor();
      await app.capture('list');
      await app.goOffline();
      await app.capture('list-offline');
    },
  },
  {
    name: 'empty',
    async run({ openApp, t, language }) {
      const member = await fixtures.createMember({ language });
      const app = await openApp({ member });
      await app.pressControl(t('common.tabs.Chats'));
      await app.waitForText(t('chat.emptyTitle'));
      await app.capture('list-empty');
      await app.pressControl(t('chat.closedChats'));
      await app.waitForText(t('chat.noClosedChatsTitle'));
      await app.capture('closed-list-empty');
    },
  },
  {
    name: 'first-message',
    async run(context) {
      const { woman, man } = await createPair(context.language);
      const app = await openChat(context, woman, man);
      await app.waitForText(/Child dates OK|子連れデートOK/);
      await app.capture('first-message');
      await app.pressControl(context.t('common.back'));
      await app.capture('list-new-match');
      await fixtures.sendMessage(man, woman, TEXTS[context.language].lines[0]);
      await app.waitForText(/New message|新しいメッセージ/);
      await app.capture('push-banner');
    },
  },
  {
    name: 'conversation',
    async run(context) {
      const { t, language } = context;
      const { woman, man } = await createConversation(language);
      const app = await openChat(context, woman, man);
      await app.waitForText(t('chat.maskedNote'));
      await app.fillField(t('chat.messageLabel'), TEXTS[language].reply);
      await app.capture('conversation');
      await app.goOffline();
      await app.pressControl(t('chat.send'));
      await app.waitForText(t('chat.failed'));
      await app.capture('failed-offline');
      await app.goOnline();
      await app.fillField(t('chat.messageLabel'), TEXTS[language].reply.repeat(150).slice(0, 2010));
      await app.capture('too-long');
      await app.pressControl(t('common.more'));
      await app.capture('menu');
      await app.pressControl(t('chat.unmatch'));
      await app.capture('unmatch');
    },
  },
  {
    name: 'history',
    async run(context) {
      const { t, language } = context;
      const pair = await createPair(language);
      const { woman, man } = pair;
      await writeMessageHistory(fixtures, pair, 25, { body: TEXTS[language].lines[0] });
      const app = await openChat(context, woman, man);
      await app.waitForText(TEXTS[language].lines[0]);
      await waitUntilSettled(app.page);
      await app.page.mouse.move(160, 300);
      await app.page.mouse.wheel(0, -900);
      const jumpButton = app.page.getByLabel(t('chat.jumpToLatest'));
      await jumpButton.waitFor();
      await fixtures.sendMessage(man, woman, TEXTS[language].reply);
      await jumpButton.getByText('1').waitFor();
      await app.capture('scrolled-up');
    },
  },
  {
    name: 'loading',
    async run({ openApp, t, language }) {
      const { woman, man } = await createConversation(language);
      const app = await openApp({ member: woman });
      await app.pressControl(t('common.tabs.Chats'));
      await app.waitForText(man.nickname);
      // Leaves Firestore's requests unanswered.
      await app.page.route(/\/Listen\/channel/, () => {});
      await app.pressControl(new RegExp(`^${man.nickname}`));
      await app.capture('loading');
    },
  },
  {
    name: 'rejected',
    async run(context) {
      const { t, language } = context;
      const { woman, man, matchId } = await createConversation(language);
      await fixtures.writeDocument(`matches/${matchId}/messages/rejected`, {
        matchId,
        senderId: woman.uid,
        body: TEXTS[language].reply,
        sentAt: new Date(),
        readAt: null,
        deliveryStatus: 'rejected',
        errorCode: 'messageRateLimited',
        readerIds: [woman.uid],
      });
      const app = await openChat(context, woman, man);
      await app.waitForText(new RegExp(t('errors.messageRateLimited')));
      await app.capture('rejected');
    },
  },
  {
    name: 'permission-denied',
    async run({ openApp, t, language }) {
      const { woman, man } = await createConversation(language);
      const app = await openApp({ member: woman });
      await app.pressControl(t('common.tabs.Chats'));
      await app.pressControl(new RegExp(`^${man.nickname}`));
      await app.waitForText(t('chat.maskedNote'));
      // The rules admit only the owner of a summary.
      await fixtures.writeDocument(`chatSummaries/${woman.uid}_${man.uid}`, { ownerId: man.uid });
      await app.waitForText(t('chat.lockedTitle'));
      await app.capture('permission-denied');
    },
  },
  {
    name: 'suspended',
    async run({ openApp, t, language }) {
      const { woman, man } = await createConversation(language);
      const reason = { code: 'spam', note: null };
      await fixtures.callAsModerator('suspendMember', { memberId: woman.uid, reason });
      const app = await openApp({ member: woman });
      await app.pressControl(/chats|トーク/i);
      await app.waitForText(man.nickname);
      await app.capture('suspended-list');
      await app.pressControl(new RegExp(`^${man.nickname}`));
      await app.waitForText(t('chat.maskedNote'));
      await app.capture('suspended');
    },
  },
  {
    name: 'locked',
    async run(context) {
      const { t, language } = context;
      const { woman, man, matchId } = await createConversation(language);
      await fixtures.expirePlan(man);
      const app = await openChat(context, man, woman);
      await app.waitForText(t('chat.lock.upgrade'));
      await app.capture('upgrade');
      await fixtures.writeDocument(`users/${man.uid}`, { idStatus: 'none' });
      await app.waitForText(t('chat.lock.verifyId'));
      await app.capture('verify');
      await fixtures.callOperation(woman, 'closeMatch', { matchId });
      await app.waitForText(t('chat.lock.closed'));
      await app.capture('closed');
      await app.pressControl(t('common.back'));
      await app.pressControl(t('chat.closedChats'));
      await app.waitForText(t('chat.closedChatsNote'));
      await app.capture('closed-list');
      await app.pressControl(new RegExp(`^${woman.nickname}`));
      await fixtures.callOperation(woman, 'eraseMemberData');
      await app.waitForText(t('chat.goneTitle'));
      await app.capture('gone');
    },
  },
];
