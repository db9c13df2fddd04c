import { NOTIFICATION_TOGGLES } from '../../domain/enums.js';
import { createBlankProfile } from '../../domain/profile.js';
import { normalizeSearchText } from '../../domain/text.js';

/** Returns the initial `users`, `profiles` and `settings` documents for a valid registration. */
export function buildNewMemberDocuments(memberId, registration, now) {
  const { gender, birthDate, nickname, prefecture, eligibility, language } = registration;
  return {
    user: {
      authSubject: memberId,
      role: 'member',
      gender,
      birthDate,
      nickname,
      nicknameKey: normalizeSearchText(nickname),
      prefecture,
      eligibility,
      acceptsChildren: true,
      status: 'active',
      statusReason: null,
      idStatus: 'none',
      idRejectReason: null,
      visibility: null,
      childDetailsAudience: 'verified',
      onboardingStep: 'photos',
      photoIds: [],
      communityIds: [],
      pinnedCommunityIds: [],
      termsAcceptedAt: now,
      createdAt: now,
      lastActiveAt: now,
    },
    profile: {
      userId: memberId,
      ...createBlankProfile(eligibility),
      livesWithChildren: eligibility === 'parent' ? registration.livesWithChildren : null,
    },
    settings: {
      language,
      notifications: Object.fromEntries(NOTIFICATION_TOGGLES.map((toggle) => [toggle, true])),
    },
  };
}
