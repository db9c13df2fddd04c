import { TEST_LOGINS } from '../../dev/seed/logins.js';
import * as fixtures from '../support/fixtures/index.js';
import { openSettings } from '../support/settingsSteps.js';

export default [
  {
    name: 'guide',
    async run({ openApp, t }) {
      const app = await openApp({ member: TEST_LOGINS.woman });
      await app.pressControl(t('common.tabs.Me'));
      await app.pressControl(t('profile.me.safetyGuide'));
      await app.capture('guide', { height: 1300 });
      await app.scrollToText(t('safety.guide.helplinesNote'));
      await app.capture('guide-helplines');
    },
  },
  {
    name: 'report',
    async run({ openApp, t, language }) {
      const nickname = language === 'ja' ? 'たくや' : 'Takuya';
      const [reporter, target] = await Promise.all([
        fixtures.createMember(),
        fixtures.createMember({ gender: 'male', nickname }),
      ]);
      await fixtures.createMatch(reporter, target);
      const app = await openApp({ member: reporter });
      await app.pressControl(t('common.tabs.Chats'));
      await app.pressControl(new RegExp(nickname));
      await app.pressControl(t('common.more'));
      await app.pressControl(t('chat.block'));
      await app.waitForText(t('safety.block.message'));
      await app.capture('block');
      await app.pressControl(t('common.cancel'));

      await app.pressControl(t('common.more'));
      await app.pressControl(t('chat.report'));
      await app.pressControl(t('safety.report.submit'));
      await app.waitForText(t('validation.reportReasonRequired'));
      await app.capture('report-invalid');
      await app.pressControl(t('common.reportReasons.harassment'));
      await app.pressControl(t('safety.report.alsoBlock', { nickname }));
      const endFault = app.failOperation('createReport', 'reportRateLimited');
      await app.pressControl(t('safety.report.submit'));
      await app.waitForText(t('errors.reportRateLimited'));
      await app.capture('report-refused');
      endFault();
      await app.pressControl(t('safety.report.submit'));
      await app.waitForText(t('safety.report.sentTitle'));
      await app.capture('report-sent');
      await app.pressControl(t('common.done'));

      await openSettings(app);
      await app.pressControl(t('safety.blocked.title'));
      await app.waitForText(t('safety.blocked.note'));
      await app.capture('blocked');
      await app.pressControl(t('safety.unblock.namedAction', { nickname }));
      await app.capture('unblock');
      await app.pressControl(t('safety.unblock.confirm'));
      await app.waitForText(t('safety.blocked.emptyTitle'));
      await app.capture('blocked-empty');
    },
  },
  {
    name: 'suspended',
    async run({ openApp, t }) {
      const app = await openApp({ member: TEST_LOGINS.suspended });
      await app.waitForText(t('safety.suspended.title'));
      await app.capture('suspended');
    },
  },
  {
    name: 'removed',
    async run({ openApp, t }) {
      const member = await fixtures.createMember();
      const app = await openApp({ member });
      await app.pressControl(t('common.tabs.Me'));
      await fixtures.callAsModerator('removeMember', {
        memberId: member.uid,
        reason: { code: 'spam', note: null },
      });
      await app.waitForText(t('common.accountUnavailableTitle'));
      await app.capture('removed');
    },
  },
];
