import { randomUUID } from 'node:crypto';
import { RUDE_CONVERSATION, SPAM_CONVERSATION } from './conversations.js';
import { getPastDate } from './getPastDate.js';
import { createChat, createPaidChat } from './playConversation.js';

const PROPOSALS = [
  {
    name: 'ボードゲーム好き',
    category: 'hobby',
    cover: { art: 'video-game', gradientIndex: 1 },
    description: '雨の日も夜更かしの日も、テーブルを囲んで遊ぶのが好きな人の集まりです。',
  },
  {
    name: 'Bilingual households',
    category: 'children',
    cover: { art: 'speech-balloon', gradientIndex: 3 },
    description: 'For people who run a home in two languages, often within the same sentence.',
  },
  {
    name: '学び直し中',
    category: 'values',
    cover: { art: 'open-book', gradientIndex: 3 },
    description: '資格や語学など、いくつになっても新しいことを学びたい人へ。',
  },
];

function createReport({ backend }, reporter, target, { hoursAgo, ...report }) {
  const input = { reportId: randomUUID(), memberId: target.uid, note: '', shouldBlock: false };
  const now = getPastDate(hoursAgo);
  return backend.callOperation(reporter.uid, 'createReport', { ...input, ...report }, now);
}

async function seedReports(seed) {
  const { men, women } = seed;
  const spammer = men[34];
  const matchId = await createPaidChat(seed, {
    woman: women[30],
    man: spammer,
    messages: SPAM_CONVERSATION,
    startHoursAgo: 30,
  });
  await createReport(seed, women[30], spammer, {
    reason: 'spam',
    note: 'マッチしてすぐ投資の勧誘をされました。',
    matchId,
    shouldBlock: true,
    hoursAgo: 29,
  });
  await createReport(seed, women[31], spammer, {
    reason: 'fake',
    note: 'I have seen this photo under another name.',
    hoursAgo: 20,
  });
  await createReport(seed, women[32], spammer, { reason: 'spam', hoursAgo: 12 });
  await createReport(seed, women[33], men[36], {
    reason: 'minor',
    note: '子どもの学校名を何度も聞かれて不安です。',
    hoursAgo: 5,
  });
  await createReport(seed, men[35], women[35], {
    reason: 'other',
    note: 'The profile seems to advertise a business.',
    hoursAgo: 48,
  });
}

async function seedSuspension(seed) {
  const { factory, featured, women } = seed;
  const man = featured.suspended;
  await createChat(seed, { woman: women[39], man, messages: RUDE_CONVERSATION, startHoursAgo: 96 });
  await factory.callAsModerator(
    'suspendMember',
    { memberId: man.uid, reason: { code: 'harassment', note: null } },
    getPastDate(90),
  );
}

async function seedPendingPhotos({ factory, featured, men, women }) {
  for (const member of [featured.mio, women[9], women[9], men[8], men[13]]) {
    member.photoIds.push(await factory.addPhoto(member, member.photoIds.length, 'pending'));
  }
}

async function seedProposals({ backend, women }) {
  for (const [index, proposal] of PROPOSALS.entries()) {
    const input = { proposalId: randomUUID(), ...proposal };
    const now = getPastDate(50 - index * 15);
    await backend.callOperation(women[10 + index].uid, 'createCommunityProposal', input, now);
  }
}

/** Fills the report, photo and proposal queues and suspends one member. */
export async function seedModeration(seed) {
  await seedReports(seed);
  await seedSuspension(seed);
  await seedPendingPhotos(seed);
  await seedProposals(seed);
}
