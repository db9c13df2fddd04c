import { renderPortrait } from '../../dev/art/portraits.js';
import * as fixtures from '../support/fixtures/index.js';

async function addPortrait(app, photoIndex) {
  const image = await renderPortrait({ gender: 'female', variantIndex: 0, photoIndex });
  const uri = `data:image/jpeg;base64,${image.toString('base64')}`;
  await app.setNextPhoto({ uri, width: 960, height: 1080 });
  await app.pressControl(app.t('photos.addTile', { position: 6 }));
}

export default [
  {
    name: 'sign-up',
    async run({ openApp, t }) {
      const member = await fixtures.createMember({
        photoCount: 0,
        idStatus: 'none',
        onboardingStep: 'photos',
      });
      const app = await openApp({ member });
      await app.waitForText(t('photos.addMain'));
      await app.capture('sign-up-empty');

      await app.setFakeState({ arePhotosDenied: true });
      await app.pressControl(t('photos.addMain'));
      await app.waitForText(t('photos.deniedTitle'));
      await app.capture('access-denied');
      await app.pressControl(t('common.later'));
      await app.setFakeState({ arePhotosDenied: false });

      await addPortrait(app, 0);
      await app.waitForText(t('photos.states.pending'));
      const endFailure = app.failOperation('createPhoto', 'uploadFailed');
      await addPortrait(app, 1);
      await app.waitForText(t('photos.failedTitle', { position: 2 }));
      endFailure();
      app.holdOperation('createPhoto');
      await addPortrait(app, 2);
      await app.waitForText(t('photos.uploading'));
      await app.capture('sign-up-uploading-and-failed');
    },
  },
  {
    name: 'reviews',
    async run({ openApp, t }) {
      const member = await fixtures.createMember({
        variantIndex: 0,
        photoCount: 4,
        photoReview: 'pending',
      });
      const [mainId, secondId, rejectedId] = member.photoIds;
      const reason = { code: 'personalDetails', note: null };
      for (const input of [
        { photoId: mainId, decision: 'approved' },
        { photoId: secondId, decision: 'approved' },
        { photoId: rejectedId, decision: 'rejected', reason },
      ]) {
        await fixtures.callAsModerator('decidePhoto', input);
      }
      const app = await openApp({ member });
      const releaseRequests = app.holdOperation('listOwnPhotos');
      await app.pressControl(t('common.tabs.Me'));
      await app.pressControl(t('photos.screenTitle'));
      await app.capture('loading');
      releaseRequests();
      await app.waitForText(t('photos.rejectedTitle', { position: 3 }));
      await app.capture('reviews', { height: 1000 });

      const secondTile = t('photos.tile', { position: 2, state: t('photos.states.approved') });
      await app.pressControl(secondTile);
      await app.waitForText(t('photos.actions.makeMain'));
      await app.capture('actions');
      await app.pressControl(t('photos.actions.delete'));
      await app.waitForText(t('photos.deleteTitle'));
      await app.capture('delete');
      await app.pressControl(t('common.cancel'));
      await app.goOffline();
      await app.waitForText(t('common.offline'));
      await app.capture('offline');
    },
  },
];
