import { MAX_IMAGE_BYTES } from '@hidamari/functions/domain/limits.js';
import { preparePhoto } from './preparePhoto.js';

const HEIC_SOURCE = { uri: 'file:///cache/photo.heic', width: 4032, height: 3024 };

function createDeviceModules({ byteCount = 1000 } = {}) {
  return {
    getFileSize: async () => byteCount,
    encodeJpeg: jest.fn(async () => ({ uri: 'file:///cache/encoded.jpg', base64: 'anBlZw==' })),
    deleteFile: jest.fn(),
  };
}

test('converts a HEIC photo to a JPEG of at most 1,080 px', async () => {
  const deviceModules = createDeviceModules();
  await expect(preparePhoto(deviceModules, HEIC_SOURCE)).resolves.toBe('anBlZw==');
  expect(deviceModules.encodeJpeg).toHaveBeenCalledWith(HEIC_SOURCE, 1080);
});

test('deletes the encoded file and keeps the source for a retry', async () => {
  const deviceModules = createDeviceModules();
  await preparePhoto(deviceModules, HEIC_SOURCE);
  expect(deviceModules.deleteFile.mock.calls).toEqual([['file:///cache/encoded.jpg']]);
});

test('accepts a file of exactly 10 MB', async () => {
  const deviceModules = createDeviceModules({ byteCount: MAX_IMAGE_BYTES });
  await expect(preparePhoto(deviceModules, HEIC_SOURCE)).resolves.toBe('anBlZw==');
});

test.each([
  ['imageTooLarge', { byteCount: MAX_IMAGE_BYTES + 1 }, HEIC_SOURCE],
  ['imageTooManyPixels', {}, { ...HEIC_SOURCE, width: 8001, height: 8000 }],
])('rejects with %s before decoding', async (errorCode, file, source) => {
  const deviceModules = createDeviceModules(file);
  await expect(preparePhoto(deviceModules, source)).rejects.toMatchObject({ errorCode });
  expect(deviceModules.encodeJpeg).not.toHaveBeenCalled();
});

test('rejects with imageCorrupt when the phone cannot decode the file', async () => {
  const deviceModules = createDeviceModules();
  deviceModules.encodeJpeg.mockRejectedValue(new Error('Could not load the image'));
  await expect(preparePhoto(deviceModules, HEIC_SOURCE)).rejects.toMatchObject({
    errorCode: 'imageCorrupt',
  });
});
