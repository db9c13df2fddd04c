import * as v from 'valibot';

import { ONBOARDING_STEPS } from '../../domain/enums.js';
import {
  createBasicInfoUpdateSchema,
  createRegistrationSchema,
} from '../../domain/schemas/basicInfo.js';
import { memberInputSchema } from '../../domain/schemas/common.js';
import { privacySettingsSchema } from '../../domain/schemas/profile.js';
import { completeOnboardingStep } from './completeOnboardingStep.js';
import { createMember } from './createMember.js';
import { getMemberProfile } from './getMemberProfile.js';
import { updateBasicInfo } from './updateBasicInfo.js';
import { updatePrivacySettings } from './updatePrivacySettings.js';

export const memberOperations = {
  createMember: { access: 'signedIn', schema: createRegistrationSchema, handler: createMember },
  updateBasicInfo: {
    access: 'member',
    schema: createBasicInfoUpdateSchema,
    handler: updateBasicInfo,
  },
  updatePrivacySettings: {
    access: 'member',
    schema: privacySettingsSchema,
    handler: updatePrivacySettings,
  },
  completeOnboardingStep: {
    access: 'member',
    schema: v.object({ step: v.picklist(ONBOARDING_STEPS.filter((step) => step !== 'done')) }),
    handler: completeOnboardingStep,
  },
  getMemberProfile: {
    access: 'member',
    schema: memberInputSchema,
    rateLimit: 'reads',
    handler: getMemberProfile,
  },
};
