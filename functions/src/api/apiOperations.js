import { communityOperations } from '../communities/operations.js';
export const apiOperations = {
  ...communityOperations,
};
