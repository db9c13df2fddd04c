import { FieldValue } from 'firebase-admin/firestore';

import { OperationError } from '../../domain/errors.js';
import { MAX_OPEN_PROPOSAL_COUNT } from '../../domain/limits.js';
import { assertVerified } from '../api/access.js';
import { writeAuditEntry } from '../moderation/auditLog.js';
import { notifyMember } from '../notifications/notifyMember.js';
import { readPage } from '../paging/readPage.js';

function getProposalCollection(firestore) {
  return firestore.collection('communityProposals');
}

function createOpenProposalsQuery(firestore, proposerId) {
  return getProposalCollection(firestore)
    .where('proposerId', '==', proposerId)
    .where('state', '==', 'open');
}

function buildProposalItem(snapshot) {
  const { name, category, description, cover, state, reason, communityId, createdAt } =
    snapshot.data();
  return {
    id: snapshot.id,
    name,
    category,
    description,
    cover,
    state,
    reason,
    communityId,
    createdAt: createdAt.toMillis(),
  };
}

export async function createCommunityProposal({ firestore, caller, now }, { proposalId, ...form }) {
  const reference = getProposalCollection(firestore).doc(proposalId);
  await firestore.runTransaction(async (transaction) => {
    const [[user, proposal], openProposals] = await Promise.all([
      transaction.getAll(firestore.doc(`users/${caller.uid}`), reference),
      transaction.get(createOpenProposalsQuery(firestore, caller.uid)),
    ]);
    assertVerified({ user: user.data() });
    if (proposal.get('proposerId') === caller.uid) return;
    if (proposal.exists) {
      throw new OperationError('permissionDenied', 'proposalId belongs to another member');
    }
    if (openProposals.size >= MAX_OPEN_PROPOSAL_COUNT) {
      throw new OperationError(
        'proposalLimitReached',
        `open proposal count must be at most ${MAX_OPEN_PROPOSAL_COUNT}`,
        { limit: MAX_OPEN_PROPOSAL_COUNT },
      );
    }
    transaction.create(reference, {
      ...form,
      proposerId: caller.uid,
      state: 'open',
      reason: null,
      communityId: null,
      createdAt: now,
      decidedAt: null,
    });
  });
}

export function listOwnCommunityProposals(context, { cursor }) {
  return readPage(context, {
    listName: 'ownCommunityProposals',
    query: getProposalCollection(context.firestore).where('proposerId', '==', context.caller.uid),
    orderBy: [['createdAt', 'desc']],
    cursor,
    selectItems: (proposals) => proposals.map(buildProposalItem),
  });
}

/** The moderator's queue, oldest first. */
export function listCommunityProposals(context, { cursor }) {
  const { firestore } = context;
  return readPage(context, {
    listName: 'communityProposals',
    query: getProposalCollection(firestore).where('state', '==', 'open'),
    orderBy: [['createdAt', 'asc']],
    cursor,
    selectItems: async (proposals) => {
      const proposers = await firestore.getAll(
        ...proposals.map((proposal) => firestore.doc(`users/${proposal.get('proposerId')}`)),
      );
      return proposals.map((proposal, index) => ({
        ...buildProposalItem(proposal),
        proposer: { id: proposers[index].id, nickname: proposers[index].get('nickname') ?? null },
      }));
    },
  });
}

/** Without a moderator's edit, the proposer's text serves both languages. */
function buildCommunity({ name, description, category, cover }, edit) {
  return {
    name: { ja: name, en: name },
    description: { ja: description, en: description },
    category,
    cover,
    ...edit,
    keywords: [],
    audience: 'all',
    tags: [],
    memberCount: 0,
    updatedAt: FieldValue.serverTimestamp(),
  };
}

export async function decideCommunityProposal(context, input) {
  const { firestore, now } = context;
  const { proposalId, decision, reason, community: edit } = input;
  const reference = getProposalCollection(firestore).doc(proposalId);
  const communityReference = firestore.collection('communities').doc();
  const isApproved = decision === 'approved';
  const communityId = isApproved ? communityReference.id : null;

  const proposerId = await firestore.runTransaction(async (transaction) => {
    const proposal = (await transaction.get(reference)).data();
    if (!proposal)
      throw new OperationError('notFound', `proposalId '${proposalId}' does not exist`);
    if (proposal.state !== 'open') {
      throw new OperationError('alreadyDecided', `state must be 'open', got '${proposal.state}'`);
    }
    if (isApproved) transaction.create(communityReference, buildCommunity(proposal, edit));
    transaction.update(reference, { state: decision, reason, communityId, decidedAt: now });
    writeAuditEntry(context, transaction, {
      action: isApproved ? 'approveProposal' : 'rejectProposal',
      targetId: proposal.proposerId,
      reason,
      details: { proposalId },
    });
    return proposal.proposerId;
  });

  await notifyMember(context, proposerId, { type: 'proposalReview' });
  return { communityId };
}
