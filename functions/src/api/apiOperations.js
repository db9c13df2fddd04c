import { likeOperations } from '../likes/operations.js';
import { memberOperations } from '../members/operations.js';
import { photoOperations } from '../photos/operations.js';
import { searchOperations } from '../search/operations.js';
import { communityOperations } from '../communities/operations.js';
export const apiOperations = {
  ...memberOperations,
  ...photoOperations,
  ...searchOperations,
  ...likeOperations,
  ...communityOperations,
};
