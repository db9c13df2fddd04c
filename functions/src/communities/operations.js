import * as v from 'valibot';

import { MAX_PINNED_COMMUNITY_COUNT } from '../../domain/limits.js';
import {
  createListSchema,
  cursorSchema,
  documentIdSchema,
  pageInputSchema,
} from '../../domain/schemas/common.js';
import { communityEditSchema, communityProposalSchema } from '../../domain/schemas/community.js';
import { createDecisionSchema, proposalRejectReasonSchema } from '../../domain/schemas/reasons.js';
import { listCommunityMembers } from './listCommunityMembers.js';
import { joinCommunity, leaveCommunity, setPinnedCommunities } from './memberships.js';
import {
  createCommunityProposal,
  decideCommunityProposal,
  listCommunityProposals,
  listOwnCommunityProposals,
} from './proposals.js';

const communityInputSchema = v.object({ communityId: documentIdSchema });

const pinnedIdsSchema = v.pipe(
  createListSchema(documentIdSchema, MAX_PINNED_COMMUNITY_COUNT, 'communityPinLimit'),
  v.transform((communityIds) => [...new Set(communityIds)]),
);

export const communityOperations = {
  joinCommunity: { access: 'member', schema: communityInputSchema, handler: joinCommunity },
  leaveCommunity: { access: 'member', schema: communityInputSchema, handler: leaveCommunity },
  setPinnedCommunities: {
    access: 'member',
    schema: v.object({ communityIds: pinnedIdsSchema }),
    handler: setPinnedCommunities,
  },
  listCommunityMembers: {
    access: 'member',
    schema: v.object({ communityId: documentIdSchema, cursor: cursorSchema }),
    rateLimit: 'reads',
    handler: listCommunityMembers,
  },
  createCommunityProposal: {
    access: 'verified',
    schema: v.object({ proposalId: documentIdSchema, ...communityProposalSchema.entries }),
    handler: createCommunityProposal,
  },
  listOwnCommunityProposals: {
    access: 'member',
    schema: pageInputSchema,
    rateLimit: 'reads',
    handler: listOwnCommunityProposals,
  },
  listCommunityProposals: {
    access: 'moderator',
    schema: pageInputSchema,
    handler: listCommunityProposals,
  },
  decideCommunityProposal: {
    access: 'moderator',
    schema: createDecisionSchema(
      { proposalId: documentIdSchema, community: v.nullish(communityEditSchema) },
      proposalRejectReasonSchema,
    ),
    handler: decideCommunityProposal,
  },
};
