import { ArtTile } from '../../../components/index.js';
import { radii } from '../../../theme/index.js';

const THUMBNAIL_ART_RATIO = 0.62;

export function CommunityCover({ cover, artSize, ...tileProps }) {
  return (
    <ArtTile name={cover.art} gradientIndex={cover.gradientIndex} size={artSize} {...tileProps} />
  );
}

export function CommunityThumbnail({ cover, size = 52, radius = radii.input }) {
  return (
    <CommunityCover
      cover={cover}
      artSize={Math.round(size * THUMBNAIL_ART_RATIO)}
      style={{ width: size, height: size, borderRadius: radius }}
    />
  );
}
