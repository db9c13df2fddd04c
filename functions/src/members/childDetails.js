import { maskContactDetails } from '../../domain/contactMasking.js';

/**
 * Returns `childrenAges`, `childPersonality` and `withheldFields` for one viewer. A withheld field
 * is blank and names the audience that may see it; a blank field is never reported as withheld.
 */
export function selectChildDetails({ user, profile }, { isViewerVerified, isMatched }) {
  const { childrenAges, childPersonality } = profile;
  // A match whose ID approval was revoked loses access too.
  const audience = isMatched ? 'verified' : user.childDetailsAudience;
  if (audience === 'verified' && isViewerVerified) {
    return {
      childrenAges,
      childPersonality: childPersonality && maskContactDetails(childPersonality),
      withheldFields: {},
    };
  }
  return {
    childrenAges: [],
    childPersonality: null,
    withheldFields: {
      ...(childrenAges.some((age) => age !== null) && { childrenAges: audience }),
      ...(childPersonality && { childPersonality: audience }),
    },
  };
}
