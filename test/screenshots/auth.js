import * as fixtures from '../support/fixtures/index.js';
import { submitSignIn } from '../support/signUpSteps.js';

export default [
  {
    name: 'sign-in',
    async run({ openApp, t }) {
      const app = await openApp();
      await app.pressControl(t('auth.signIn.title'));
      await app.waitForText(t('auth.signIn.heading'));
      await app.capture('sign-in');

      await app.pressControl(t('common.back'));
      await submitSignIn(app, { email: 'aoi@example.com', password: 'not-the-password' });
      await app.waitForText(t('errors.invalidCredentials'));
      await app.capture('sign-in-refused');

      await app.pressControl(t('auth.signIn.reset'));
      await app.waitForText(t('auth.reset.subtitle'));
      await app.capture('forgot-password');
      await app.pressControl(t('auth.reset.submit'));
      await app.waitForText(t('auth.emailSent.title'));
      await app.capture('forgot-password-sent');
    },
  },
  {
    name: 'unreachable',
    async run({ openApp, t }) {
      const member = await fixtures.createMember({ photoCount: 0, onboardingStep: 'photos' });
      const app = await openApp();
      await app.page.route(/google\.firestore\.v1/, () => {});
      await submitSignIn(app, member);
      await app.capture('sign-in-busy');
      await app.waitForText(t('auth.unreachable.title'));
      await app.capture('account-unreachable');
    },
  },
  {
    name: 'crash',
    async run({ openApp, t }) {
      const app = await openApp({
        member: await fixtures.createMember(),
        faults: ({ answerOperation }) => answerOperation('searchMembers', { items: [null] }),
      });
      await app.waitForText(t('common.crashTitle'));
      await app.capture('crash');
      // React and the crash reporter log the render error that this scenario causes.
      app.errors.length = 0;
    },
  },
  {
    name: 'credentials',
    async run({ openApp, t }) {
      const app = await openApp({ member: await fixtures.createMember() });
      await app.pressControl(t('common.tabs.Me'));
      await app.pressControl(t('settings.title'));
      await app.pressControl(t('auth.changeEmail.title'));
      await app.waitForText(t('auth.changeEmail.hint'));
      await app.capture('change-email');

      await app.pressControl(t('common.back'));
      await app.pressControl(t('auth.changePassword.title'));
      await app.fillField(t('auth.changePassword.newPassword'), 'sunny');
      await app.capture('change-password');
    },
  },
];
