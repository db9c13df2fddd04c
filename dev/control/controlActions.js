import { createMemberFactory } from '../backend/memberFactory.js';

const REPLY_TEXTS = {
  ja: 'メッセージありがとうございます！お話しできてうれしいです。',
  en: 'Thank you for your message! It is lovely to hear from you.',
};

async function listDocuments(query) {
  return (await query.get()).docs.map((snapshot) => ({ id: snapshot.id, ...snapshot.data() }));
}

/** The control page's commands. Each resolves to the sentence that the page shows. */
export function createControlActions(backend) {
  const { auth, firestore, callOperation } = backend;
  const factory = createMemberFactory(backend);
  const queryBy = (collection, field, value) =>
    firestore.collection(collection).where(field, '==', value);
  const getUser = async (uid) => (await firestore.doc(`users/${uid}`).get()).data();

  async function getMemberId(email) {
    if (!email?.trim()) throw new Error('Enter the member’s e-mail address first.');
    return (await auth.getUserByEmail(email.trim())).uid;
  }

  /** Without an address, approves every member's pending items. */
  async function approvePending({ email }) {
    const memberId = email ? await getMemberId(email) : null;
    const listPending = async (query) =>
      (await listDocuments(query)).filter(({ userId }) => !memberId || userId === memberId);
    const photos = await listPending(queryBy('photos', 'review', 'pending'));
    const submissions = await listPending(queryBy('idSubmissions', 'decision', null));

    for (const { id: photoId } of photos) {
      await factory.callAsModerator('decidePhoto', { photoId, decision: 'approved' });
    }
    for (const { id: submissionId } of submissions) {
      await factory.callAsModerator('decideIdSubmission', { submissionId, decision: 'approved' });
    }
    return `Approved photos: ${photos.length}. Approved IDs: ${submissions.length}.`;
  }

  async function returnLike({ email }) {
    const memberId = await getMemberId(email);
    const { items } = await callOperation(memberId, 'listSentLikes', {});
    const partner = items.find(({ isVerified }) => isVerified);
    if (!partner) return 'This member has no unanswered like to a verified member.';
    await factory.sendLike(partner.id, memberId);
    return `${partner.nickname} liked back.`;
  }

  async function sendReply({ email, body }) {
    const memberId = await getMemberId(email);
    const [summary] = (await listDocuments(queryBy('chatSummaries', 'ownerId', memberId)))
      .filter(({ state }) => state === 'active')
      .sort((first, second) => second.updatedAt.toMillis() - first.updatedAt.toMillis());
    if (!summary) return 'This member has no active match.';

    const { partnerId, matchId, partnerNickname } = summary;
    const { endsAt } = (await firestore.doc(`subscriptions/${partnerId}`).get()).data() ?? {};
    if ((await getUser(partnerId)).gender === 'male' && !(endsAt?.toMillis() > Date.now())) {
      await factory.purchasePlan(partnerId, 'm1');
    }
    const language = (await firestore.doc(`settings/${memberId}`).get()).get('language');
    await callOperation(partnerId, 'markMessagesRead', { matchId });
    await factory.sendMessage(partnerId, memberId, body?.trim() || REPLY_TEXTS[language]);
    return `${partnerNickname} replied.`;
  }

  async function expirePlan({ email }) {
    const memberId = await getMemberId(email);
    const { exists } = await firestore.doc(`subscriptions/${memberId}`).get();
    if (!exists) return 'This member has never bought a plan.';
    await factory.expirePlan(memberId);
    return 'The plan has ended.';
  }

  return { approvePending, returnLike, sendReply, expirePlan };
}
