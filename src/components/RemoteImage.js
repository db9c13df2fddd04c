import { Image } from 'expo-image';
import { durationsMs } from '../theme/index.js';

/** Shows a server Image. It is cached by storage key, because its signed URL changes. */
export function RemoteImage({ image, isThumbnail = false, label = '', ...imageProps }) {
  const cacheKey = isThumbnail ? `${image.key}-thumbnail` : image.key;
  return (
    <Image
      source={{ uri: isThumbnail ? image.thumbnailUrl : image.url, cacheKey }}
      placeholder={image.thumbhash && { thumbhash: image.thumbhash }}
      placeholderContentFit="cover"
      // Clears a recycled list cell at once, so it never shows the previous member's photo.
      recyclingKey={cacheKey}
      transition={durationsMs.fast}
      accessible={label !== ''}
      alt={label}
      {...imageProps}
    />
  );
}
