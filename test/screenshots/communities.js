import { randomUUID } from 'node:crypto';
import { TEST_LOGINS } from '../../dev/seed/logins.js';
import * as fixtures from '../support/fixtures/index.js';

const TEXTS_BY_LANGUAGE = {
  en: {
    community: 'Child dates OK',
    picnics: 'Picnics',
    query: 'outdoors',
    proposalName: 'Camping under the stars',
    description: 'Clear nights, a flask of tea and nowhere to be.',
    otherNames: ['Bread lovers', 'Sunday museums'],
    note: 'Please have a look at Baking.',
  },
  ja: {
    community: '子連れデートOK',
    picnics: 'ピクニック',
    query: 'ｱｳﾄﾄﾞｱ',
    proposalName: '星空キャンプが好き',
    description: '晴れた夜に、温かいお茶を持って星を見に行きたい人の集まりです。',
    otherNames: ['パン好き集まれ', '日曜日は美術館へ'],
    note: '「パン・お菓子づくり」をのぞいてみてください。',
  },
};
const MEMBER_ROW_TEXT = /, \d\d$|\d\d\u2060歳$/;

async function openCommunities({ openApp, t }, member) {
  const app = await openApp({ member });
  await app.pressControl(t('common.tabs.Communities'));
  await app.waitForText(/\d( members?|人が参加)$/);
  return app;
}

async function createProposal(member, name, description, cover) {
  const proposalId = randomUUID();
  const input = { proposalId, name, description, cover, category: 'hobby' };
  await fixtures.callOperation(member, 'createCommunityProposal', input);
  return proposalId;
}

export default [
  {
    name: 'browse',
    async run(context) {
      const { t, language } = context;
      const app = await openCommunities(context, TEST_LOGINS.woman);
      await app.capture('for-you');
      await app.pressControl(t('communities.categories.children'));
      await app.capture('category');
      await app.fillField(t('communities.searchLabel'), TEXTS_BY_LANGUAGE[language].query);
      await app.waitForText(t('communities.resultCount', { count: 4 }));
      await app.capture('search');
      await app.fillField(t('communities.searchLabel'), 'zzzz');
      await app.waitForText(t('communities.noResultsTitle'));
      await app.capture('search-empty');
      await app.pressControl(t('common.clear'));
      await app.goOffline();
      await app.capture('browse-offline');
    },
  },
  {
    name: 'detail',
    async run(context) {
      const { t, language } = context;
      const app = await openCommunities(context, TEST_LOGINS.woman);
      await app.pressControl(t('communities.categories.children'));
      const releaseRequests = app.holdOperation('listCommunityMembers');
      await app.pressControl(TEXTS_BY_LANGUAGE[language].community);
      await app.waitForText(t('communities.members'));
      await app.capture('detail-loading');
      releaseRequests();
      await app.waitForText(MEMBER_ROW_TEXT);
      await app.capture('detail');
      await app.page.mouse.move(160, 400);
      await app.page.mouse.wheel(0, 480);
      await app.capture('detail-members');
      await app.page.mouse.wheel(0, -480);
      await app.goOffline();
      await app.capture('detail-offline');
    },
  },
  {
    name: 'joined',
    async run(context) {
      const { t, language } = context;
      const name = TEXTS_BY_LANGUAGE[language].picnics;
      const communityIds = ['thanks-and-sorry', 'cafe-lovers', 'child-dates-ok', 'picnics'];
      const member = await fixtures.createMember({ communityIds });
      await fixtures.callOperation(member, 'setPinnedCommunities', {
        communityIds: ['child-dates-ok'],
      });
      const app = await openCommunities(context, member);
      await app.pressControl(t('communities.joinedTab', { count: 4 }));
      await app.capture('joined');
      const endFault = app.failOperation('listCommunityMembers', 'readRateLimited');
      await app.pressControl(name);
      await app.waitForText(t('common.loadFailedTitle'));
      await app.capture('detail-error', { height: 1000 });
      endFault();
      await app.pressControl(t('communities.joined'));
      await app.waitForText(t('communities.leaveTitle', { name }));
      await app.capture('leave');
      await app.pressControl(t('communities.leave'));
      await app.waitForText(MEMBER_ROW_TEXT);
      app.failOperation('joinCommunity');
      await app.pressControl(t('communities.join'));
      await app.waitForText(/couldn’t add|参加できません/);
      await app.capture('join-failed');
    },
  },
  {
    name: 'no-members',
    async run(context) {
      const { t, language } = context;
      const app = await openCommunities(context, TEST_LOGINS.woman);
      app.answerOperation('listCommunityMembers', { items: [], nextCursor: null });
      await app.pressControl(t('communities.categories.children'));
      await app.pressControl(TEXTS_BY_LANGUAGE[language].community);
      await app.waitForText(t('communities.noMembersTitle'));
      await app.capture('detail-no-members', { height: 1100 });
    },
  },
  {
    name: 'unverified',
    async run(context) {
      const { t } = context;
      const app = await openCommunities(context, await fixtures.createMember({ idStatus: 'none' }));
      await app.pressControl(t('communities.joinedTab', { count: 0 }));
      await app.capture('joined-empty');
      await app.pressControl(t('communities.proposal.title'));
      await app.waitForText(t('communities.proposal.lockedTitle'));
      await app.capture('proposal-locked');
    },
  },
  {
    name: 'proposal',
    async run(context) {
      const { t, language } = context;
      const { proposalName, description } = TEXTS_BY_LANGUAGE[language];
      const app = await openCommunities(context, await fixtures.createMember());
      await app.pressControl(t('communities.proposal.title'));
      await app.pressControl(t('communities.proposal.submit'));
      await app.waitForText(t('validation.communityNameRequired'));
      await app.capture('proposal-errors');
      await app.fillField(t('communities.proposal.name'), proposalName);
      await app.pressControl(t('communities.categories.hobby'));
      await app.fillField(t('communities.proposal.description'), description);
      await app.pressControl(t('communities.cover.pictures.crescent-moon'));
      await app.pressControl(t('communities.cover.colours.1'));
      await app.capture('proposal', { height: 1560 });
    },
  },
  {
    name: 'own-proposals',
    async run(context) {
      const { t, language } = context;
      const { proposalName, description, otherNames, note } = TEXTS_BY_LANGUAGE[language];
      const member = await fixtures.createMember({ communityIds: ['baking'] });
      const createOwnProposal = (name, art, gradientIndex) =>
        createProposal(member, name, description, { art, gradientIndex });
      await fixtures.callAsModerator('decideCommunityProposal', {
        proposalId: await createOwnProposal(otherNames[0], 'shortcake', 4),
        decision: 'rejected',
        reason: { code: 'duplicate', note },
      });
      // A real approval would add a community to every other scenario's catalog.
      const approvedId = await createOwnProposal(otherNames[1], 'artist-palette', 3);
      await fixtures.writeDocument(`communityProposals/${approvedId}`, {
        state: 'approved',
        communityId: 'missing-community',
      });
      await createOwnProposal(proposalName, 'crescent-moon', 1);

      const app = await openCommunities(context, member);
      await app.pressControl(t('communities.joinedTab', { count: 1 }));
      await app.pressControl(t('communities.proposal.ownTitle'));
      await app.waitForText(t('communities.proposal.states.open'));
      await app.capture('own-proposals', { height: 900 });
      await app.pressControl(t('communities.proposal.openCommunity'));
      await app.waitForText(t('communities.goneTitle'));
      await app.capture('detail-gone');
    },
  },
  {
    name: 'proposal-limit',
    async run(context) {
      const { t, language } = context;
      const { proposalName, description, otherNames } = TEXTS_BY_LANGUAGE[language];
      const member = await fixtures.createMember();
      for (const name of [proposalName, ...otherNames]) {
        await createProposal(member, name, description, { art: 'shortcake', gradientIndex: 4 });
      }
      const app = await openCommunities(context, member);
      await app.pressControl(t('communities.proposal.title'));
      await app.waitForText(t('errors.proposalLimitReached'));
      await app.capture('proposal-limit');
    },
  },
  {
    name: 'proposal-id-pending',
    async run(context) {
      const { t } = context;
      const member = await fixtures.createMember({ idStatus: 'pending' });
      const app = await openCommunities(context, member);
      await app.pressControl(t('communities.proposal.title'));
      await app.waitForText(t('communities.proposal.lockedPendingMessage'));
      await app.capture('proposal-id-pending');
    },
  },
  {
    name: 'empty',
    async run(context) {
      const { t } = context;
      const app = await openCommunities(
        context,
        await fixtures.createMember({ communityIds: ['baking'] }),
      );
      await app.pressControl(t('communities.joinedTab', { count: 1 }));
      await app.pressControl(t('communities.proposal.ownTitle'));
      await app.waitForText(t('communities.proposal.emptyTitle'));
      await app.capture('own-proposals-empty');
    },
  },
  {
    name: 'picker',
    async run({ openApp, t, language }) {
      const app = await openApp({ member: TEST_LOGINS.woman });
      await app.pressControl(t('search.filters'));
      await app.pressControl(t('search.filterGroups.community'));
      await app.waitForText(TEXTS_BY_LANGUAGE[language].picnics);
      await app.capture('picker');
    },
  },
  {
    name: 'loading',
    async run({ openApp, t }) {
      const app = await openApp({ member: TEST_LOGINS.woman });
      await app.waitForText(t('common.tabs.Communities'));
      // Leaves Firestore's requests unanswered.
      await app.page.route(/\/Listen\/channel/, () => {});
      await app.pressControl(t('common.tabs.Communities'));
      await app.capture('browse-loading');
    },
  },
  {
    name: 'sign-up',
    async run({ openApp, t, language }) {
      const member = await fixtures.createMember({
        onboardingStep: 'communities',
        idStatus: 'none',
        profile: { intro: 'Weekend picnics and too much coffee.' },
      });
      const app = await openApp({ member });
      const name = TEXTS_BY_LANGUAGE[language].picnics;
      await app.pressControl(t('communities.joinNamed', { name }));
      await app.waitForText(t('communities.onboarding.continue', { count: 1 }));
      await app.capture('sign-up');
    },
  },
];
