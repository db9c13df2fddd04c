import { TEST_LOGINS } from '../../dev/seed/logins.js';
import * as fixtures from '../support/fixtures/index.js';
import { confirmDeletion, openAccountDeletion, openSettings } from '../support/settingsSteps.js';

export default [
  {
    name: 'overview',
    async run({ openApp, t }) {
      const app = await openApp({ member: TEST_LOGINS.woman });
      await openSettings(app);
      await app.waitForText(TEST_LOGINS.woman.email);
      await app.capture('settings', { height: 1560 });
      for (const [captureName, rowTitle] of [
        ['language', t('settings.language.title')],
        ['support', t('settings.support.title')],
      ]) {
        await app.pressControl(rowTitle);
        await app.capture(captureName);
        await app.pressControl(t('common.close'));
      }
      await app.pressControl(t('common.signOut'));
      await app.capture('sign-out');
      await app.pressControl(t('common.cancel'));
      for (const [captureName, rowTitle] of [
        ['terms', t('legal.terms.title')],
        ['privacy', t('legal.privacy.title')],
        ['licences', t('settings.licences.title')],
      ]) {
        await app.pressControl(rowTitle);
        await app.capture(captureName, { height: 1500 });
        await app.pressControl(t('common.back'));
      }
      await app.goOffline();
      await app.scrollToText(t('settings.sections.privacy'));
      await app.capture('settings-offline');
    },
  },
  {
    name: 'help',
    async run({ openApp, t }) {
      const app = await openApp();
      await app.pressControl(t('settings.help.title'));
      await app.capture('help');
    },
  },
  {
    name: 'deletion',
    async run({ openApp, t, language }) {
      const member = await fixtures.createMember({ gender: 'male', plan: 'm3' });
      const app = await openApp({ member });
      await openAccountDeletion(app);
      await app.waitForText(/runs until|まで有効です/);
      await app.capture('deletion', { height: 1200 });
      await confirmDeletion(app, { password: '', confirmationWord: 'OK' });
      await app.waitForText(t('validation.deletionWordMismatch'));
      await app.capture('deletion-invalid');
      await app.fillField(t('settings.deletion.wordLabel'), language === 'ja' ? '退会' : 'DELETE');
      await app.fillField(t('auth.currentPassword'), member.password);
      await app.capture('deletion-confirmation');

      const endFault = app.failOperation('eraseMemberData');
      await fixtures.writeDocument(`users/${member.uid}`, { status: 'deleting' });
      await app.waitForText(t('settings.deletion.interruptedTitle'));
      await app.capture('deletion-interrupted');
      endFault();
      const releaseRequests = app.holdOperation('eraseMemberData');
      await app.pressControl(t('common.retry'));
      await app.waitForText(t('settings.deletion.progressTitle'));
      await app.capture('deletion-progress');
      releaseRequests();
      await app.waitForText(t('settings.deletion.doneTitle'));
      await app.capture('deletion-done');
    },
  },
];
