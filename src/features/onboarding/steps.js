/** The steps of the progress bar. The last four are the server's values of `onboardingStep`. */
export const SIGN_UP_STEPS = [
  'eligibility',
  'basicInfo',
  'photos',
  'profile',
  'communities',
  'verification',
];

/** The routes that precede the users document, in order. */
export const REGISTRATION_ROUTE_NAMES = ['Eligibility', 'BasicInfo', 'Account'];

/** The routes of OnboardingFlow, in order. Basic info is there so that Back leads to it. */
export const ROUTE_NAME_BY_STEP = {
  basicInfo: 'OnboardingBasicInfo',
  photos: 'OnboardingPhotos',
  profile: 'OnboardingProfile',
  communities: 'OnboardingCommunities',
  verification: 'OnboardingVerification',
};

/** Returns `routeNames` up to and including `lastRouteName`: the history of a resumed flow. */
export function listRouteHistory(routeNames, lastRouteName) {
  return routeNames.slice(0, routeNames.indexOf(lastRouteName) + 1);
}
