import { RESULTS_PER_AD } from '@hidamari/functions/domain/limits.js';

/** Returns the rows of the result list: members, with the next of `ads` after every tenth one. */
export function interleaveAds(members, ads) {
  return members.flatMap((member, memberIndex) => {
    const memberRow = { id: member.id, type: 'member', member };
    const resultCount = memberIndex + 1;
    if (ads.length === 0 || resultCount % RESULTS_PER_AD !== 0) return [memberRow];
    const adIndex = resultCount / RESULTS_PER_AD - 1;
    return [memberRow, { id: `ad-${adIndex}`, type: 'ad', ad: ads[adIndex % ads.length] }];
  });
}
