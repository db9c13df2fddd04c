import { billingOperations } from '../billing/operations.js';
import { chatOperations } from '../chat/operations.js';
import { communityOperations } from '../communities/operations.js';
import { erasureOperations } from '../erasure/operations.js';
import { likeOperations } from '../likes/operations.js';
import { memberOperations } from '../members/operations.js';
import { moderationOperations } from '../moderation/operations.js';
import { photoOperations } from '../photos/operations.js';
import { safetyOperations } from '../safety/operations.js';
import { searchOperations } from '../search/operations.js';

export const apiOperations = {
  ...memberOperations,
  ...photoOperations,
  ...searchOperations,
  ...likeOperations,
  ...communityOperations,
  ...billingOperations,
  ...chatOperations,
  ...erasureOperations,
  ...moderationOperations,
  ...safetyOperations,
};
