import * as fixtures from '../support/fixtures/index.js';

async function openVerificationStep(openApp, idStatus) {
  const member = await fixtures.createMember({ onboardingStep: 'verification', idStatus });
  return openApp({ member });
}

export default [
  {
    name: 'capture',
    async run({ openApp, t }) {
      const app = await openVerificationStep(openApp, 'none');
      await app.waitForText(t('verification.none.title'));
      await app.capture('none');

      await app.pressControl(t('verification.start'));
      await app.waitForText(t('verification.capture.document.title'));
      await app.capture('document');
      await app.pressControl(t('verification.capture.shutter'));
      await app.waitForText(t('verification.capture.selfie.title'));
      await app.capture('selfie');
      await app.pressControl(t('verification.capture.shutter'));
      await app.waitForText(t('verification.review.title'));
      await app.capture('review');

      const endFault = app.failOperation('submitIdDocuments', 'uploadFailed');
      await app.pressControl(t('verification.review.submit'));
      await app.waitForText(t('errors.uploadFailed'));
      await app.capture('upload-failed');

      endFault();
      await app.pressControl(t('verification.review.submit'));
      await app.waitForText(t('verification.pending.title'));
      await app.capture('pending');
    },
  },
  {
    name: 'rejected',
    async run({ openApp, t }) {
      const app = await openVerificationStep(openApp, 'rejected');
      await app.waitForText(t('verification.rejected.title'));
      await app.capture('rejected');

      await app.pressControl(t('verification.checkDetails'));
      await app.waitForText(t('onboarding.edit.title'));
      await app.capture('basic-info-edit');

      await app.pressControl(t('common.back'));
      await app.setFakeState({ isCameraDenied: true });
      await app.pressControl(t('verification.start'));
      await app.waitForText(t('verification.capture.denied.title'));
      await app.capture('camera-denied');
    },
  },
  {
    name: 'camera-unavailable',
    async run({ openApp, t }) {
      const app = await openVerificationStep(openApp, 'none');
      // The fake camera reports a mount error when its sample image fails to load.
      await app.page.route(/\/samples\//, (route) => route.abort());
      await app.pressControl(t('verification.start'));
      await app.waitForText(t('verification.capture.unavailable.title'));
      await app.capture('camera-unavailable');
    },
  },
  {
    name: 'approved',
    async run({ openApp, t }) {
      const app = await openApp({ member: await fixtures.createMember() });
      await app.pressControl(t('common.tabs.Me'));
      await app.pressControl(t('verification.title'));
      await app.waitForText(t('verification.approved.title'));
      await app.capture('approved');

      await app.pressControl(t('common.back'));
      await app.pressControl(t('onboarding.edit.title'));
      await app.waitForText(t('errors.basicInfoLocked'));
      await app.capture('basic-info-locked');
    },
  },
];
