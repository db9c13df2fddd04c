const SAMPLE_IMAGE_SIZES = {
  'id-card': { width: 1080, height: 1080 },
  portrait: { width: 960, height: 1080 },
};

/** Describes an image that the fake services server generates. */
export function getSampleImage(fakeServicesClient, name) {
  return { uri: `${fakeServicesClient.baseUrl}/samples/${name}.jpg`, ...SAMPLE_IMAGE_SIZES[name] };
}
