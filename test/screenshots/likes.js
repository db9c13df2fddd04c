import { TEST_LOGINS } from '../../dev/seed/logins.js';
import * as fixtures from '../support/fixtures/index.js';

const COMMON_GROUND = {
  communityIds: ['child-dates-ok'],
  profile: { freeTimeSlots: ['sun-afternoon'] },
  variantIndex: 0,
};

export default [
  {
    name: 'lists',
    async run({ openApp, t }) {
      const app = await openApp({ member: TEST_LOGINS.woman });
      const releaseRequests = app.holdOperation('listReceivedLikes');
      await app.pressControl(t('common.tabs.Likes'));
      await app.capture('loading');
      releaseRequests();
      await app.page
        .getByRole('button', { name: /^Skip |をスキップ$/ })
        .first()
        .waitFor();
      await app.capture('received');
      await app.pressControl(t('likes.sent'));
      await app.page.getByRole('progressbar').waitFor({ state: 'hidden' });
      await app.capture('sent');
    },
  },
  {
    name: 'match',
    async run({ openApp, t, language }) {
      const nickname = language === 'ja' ? 'あおい' : 'Aoi';
      const [viewer, sender] = await Promise.all([
        fixtures.createMember({ ...COMMON_GROUND, gender: 'male', language }),
        fixtures.createMember({ ...COMMON_GROUND, nickname }),
      ]);
      await fixtures.sendLike(sender, viewer);
      const app = await openApp({ member: viewer });
      await app.pressControl(t('common.tabs.Likes'));
      const likeBackLabel = t('likes.namedActions.received', { nickname });

      const endFault = app.failOperation('createLike', 'likeLimitReached');
      await app.pressControl(likeBackLabel);
      await app.waitForText(t('likes.limitTitle'));
      await app.capture('daily-limit');
      await app.pressControl(t('common.ok'));
      endFault();

      await app.pressControl(likeBackLabel);
      await app.waitForText(/Child dates OK|子連れデートOK/);
      await app.capture('match-dialog');
      await app.pressControl(t('common.later'));
      await app.waitForText(t('likes.empty.received.title'));
      await app.capture('received-empty');
      await app.pressControl(t('likes.sent'));
      await app.waitForText(t('likes.empty.sent.title'));
      await app.capture('sent-empty');
    },
  },
];
