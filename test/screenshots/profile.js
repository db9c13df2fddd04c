import { TEST_LOGINS } from '../../dev/seed/logins.js';
import * as fixtures from '../support/fixtures/index.js';

const TEXTS_BY_LANGUAGE = {
  en: {
    nickname: 'Aoi',
    intro:
      'Weekend picnics, picture books and far too much coffee. I would like to take things slowly and laugh a lot.',
    occupation: 'Nurse',
    childPersonality: 'One is a quiet bookworm; the other narrates everything out loud.',
    partnerHopes: 'Be my friend first. The rest can take as long as it needs.',
  },
  ja: {
    nickname: 'あおい',
    intro:
      'はじめまして。週末はピクニックや図書館に出かけています。焦らず、たくさん笑い合える関係を築けたらうれしいです。',
    occupation: '看護師',
    childPersonality: '上の子は本が好きなのんびり屋、下の子はおしゃべりが止まりません。',
    partnerHopes: 'まずはお友だちから、ゆっくり知っていけたらと思います。',
  },
};

function createMother(language, options) {
  const { nickname, ...texts } = TEXTS_BY_LANGUAGE[language];
  return fixtures.createMember({
    nickname,
    variantIndex: 0,
    prefecture: 'kanagawa',
    photoCount: 3,
    communityIds: ['child-dates-ok', 'picnics', 'picture-books'],
    profile: {
      ...texts,
      heightCm: 160,
      marriageIntent: 'someday',
      childrenCount: 2,
      childrenAges: [4, 8],
      livesWithChildren: true,
      freeTimeSlots: ['wed-evening', 'sun-afternoon'],
    },
    ...options,
  });
}

function createViewer(options) {
  return fixtures.createMember({
    gender: 'male',
    communityIds: ['child-dates-ok', 'picnics'],
    profile: { freeTimeSlots: ['sun-afternoon'] },
    ...options,
  });
}

async function openReceivedLike(app, sender) {
  await app.pressControl(app.t('common.tabs.Likes'));
  await app.pressControl(new RegExp(`^${sender.nickname},? \\d`));
}

async function openMe(openApp, member) {
  const app = await openApp({ member });
  await app.pressControl(app.t('common.tabs.Me'));
  await app.page.getByRole('progressbar', { name: /%/ }).waitFor();
  return app;
}

export default [
  {
    name: 'me',
    async run({ openApp, t }) {
      const app = await openMe(openApp, TEST_LOGINS.manWithPlan);
      await app.capture('me');
      await app.pressControl(t('profile.freeTime.title'));
      await app.pressControl(t('profile.freeTime.presets.weekdayEvenings'));
      await app.capture('free-time', { height: 900 });
    },
  },
  {
    name: 'me-incomplete',
    async run({ openApp, t }) {
      const member = await fixtures.createMember({
        nickname: 'Hanako Margaret Sato',
        idStatus: 'rejected',
        photoReview: 'rejected',
        visibility: 'private',
        profile: {},
      });
      const app = await openMe(openApp, member);
      await app.capture('me-incomplete');
      await app.pressControl(t('profile.me.preview'));
      await app.waitForText(t('profile.detail.family'));
      await app.capture('preview-blank', { height: 1200 });
    },
  },
  {
    name: 'edit',
    async run({ openApp, t, language }) {
      const app = await openMe(openApp, await createMother(language));
      await app.pressControl(t('profile.me.edit'));
      await app.waitForText(t('profile.edit.familyTitle'));
      await app.capture('edit');
      await app.pressControl(t('profile.ideas.open'));
      await app.waitForText(t('profile.ideas.promptsHint'));
      await app.capture('edit-prompts');
      await app.pressControl(t('profile.ideas.examplesTab'));
      await app.capture('edit-examples');
      await app.pressControl(t('common.close'));
      await app.pressControl(t('profile.edit.childAgeLabel', { position: 2 }));
      await app.capture('edit-child-age');
      await app.pressControl(t('profile.childAge', { age: 9 }));
      await app.scrollToText(t('profile.edit.childPrivacyHint'));
      await app.capture('edit-family');
      await app.pressControl(new RegExp(t('profile.edit.changeAudience')));
      await app.capture('edit-audience');
      await app.pressControl(t('common.close'));

      await app.fillField(t('profile.fields.intro'), 'LINE ID: aoi_123');
      await app.fillField(t('profile.fields.heightCm'), '16');
      await app.pressControl(t('common.save'));
      await app.waitForText(t('validation.heightInvalid'));
      await app.scrollToText(t('validation.heightInvalid'));
      await app.capture('edit-error');
      await app.scrollToText(t('profile.edit.contactMasked'));
      await app.capture('edit-contact-details');
      await app.restart();
      await app.pressControl(t('common.tabs.Me'));
      await app.pressControl(t('profile.me.edit'));
      await app.waitForText(t('profile.edit.draftRestored'));
      await app.goOffline();
      await app.capture('edit-draft-offline');
    },
  },
  {
    name: 'sign-up',
    async run({ openApp, t }) {
      const member = await fixtures.createMember({
        gender: 'male',
        eligibility: 'open',
        idStatus: 'none',
        onboardingStep: 'profile',
        profile: {},
      });
      const app = await openApp({ member });
      await app.waitForText(t('profile.edit.aboutTitle'));
      await app.capture('sign-up');
      await app.pressControl(t('common.continue'));
      await app.scrollToText(t('errors.visibilityRequired'));
      await app.capture('sign-up-visibility');
    },
  },
  {
    name: 'detail',
    async run({ openApp, t, language }) {
      const [mother, viewer] = await Promise.all([createMother(language), createViewer()]);
      await fixtures.sendLike(mother, viewer);
      const app = await openApp({ member: viewer });
      const releaseRequests = app.holdOperation('getMemberProfile');
      await openReceivedLike(app, mother);
      await app.waitForText(t('common.activity.today'));
      await app.capture('detail-from-card');
      releaseRequests();
      await app.waitForText(t('profile.detail.family'));
      await app.capture('detail');
      await app.pressControl(t('photos.position', { position: 1, total: 3 }));
      await app.capture('detail-full-screen');
      await app.page.mouse.dblclick(160, 320, { delay: 40 });
      await app.capture('detail-zoom');
      await app.pressControl(t('common.close'));
      await app.scrollToText(t('profile.fields.partnerHopes'));
      await app.capture('detail-family');
      await app.pressControl(t('common.more'));
      await app.capture('detail-menu');
      await app.pressControl(t('common.close'));

      await app.pressControl(t('common.back'));
      await fixtures.callOperation(mother, 'blockMember', { memberId: viewer.uid });
      await openReceivedLike(app, mother);
      await app.waitForText(t('profile.detail.goneTitle'));
      await app.capture('detail-gone');
    },
  },
  {
    name: 'detail-locked',
    async run({ openApp, t, language }) {
      const [mother, viewer] = await Promise.all([
        createMother(language, { photoCount: 1 }),
        createViewer({ idStatus: 'none' }),
      ]);
      await fixtures.sendLike(mother, viewer);
      const app = await openApp({ member: viewer });
      const endFailure = app.failOperation('getMemberProfile', 'readRateLimited');
      await openReceivedLike(app, mother);
      await app.scrollToText(t('common.loadFailedTitle'));
      await app.capture('detail-error');
      endFailure();
      await app.pressControl(t('common.retry'));
      await app.scrollToText(t('profile.detail.verifyToSee'));
      await app.capture('detail-locked');
    },
  },
];
