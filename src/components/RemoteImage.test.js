import { render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { RemoteImage } from './RemoteImage.js';

const IMAGE = {
  key: 'photos/aoi/first',
  url: 'https://example.com/first?signature=1',
  thumbnailUrl: 'https://example.com/first-thumbnail?signature=1',
};

function renderImageProps(props) {
  render(<RemoteImage {...props} />);
  return screen.UNSAFE_getByType(Image).props;
}

test('keeps the cache key when the signed URL changes', () => {
  const renewedImage = { ...IMAGE, url: 'https://example.com/first?signature=2' };
  expect(renderImageProps({ image: renewedImage }).source).toEqual({
    uri: renewedImage.url,
    cacheKey: renderImageProps({ image: IMAGE }).source.cacheKey,
  });
});

test('caches a thumbnail apart from its full image', () => {
  expect(renderImageProps({ image: IMAGE, isThumbnail: true }).source.cacheKey).not.toBe(
    renderImageProps({ image: IMAGE }).source.cacheKey,
  );
});

test('changes the recycling key when a list cell shows another photo', () => {
  const otherImage = { ...IMAGE, key: 'photos/kenji/first' };
  expect(renderImageProps({ image: otherImage }).recyclingKey).not.toBe(
    renderImageProps({ image: IMAGE }).recyclingKey,
  );
});
