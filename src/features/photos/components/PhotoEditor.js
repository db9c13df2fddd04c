import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ImageViewer,
  Notice,
  QueryFallback,
  Skeleton,
  SkeletonBlock,
} from '../../../components/index.js';
import { radii } from '../../../theme/index.js';
import { EmptyTile } from './EmptyTile.js';
import { PhotoActionSheet } from './PhotoActionSheet.js';
import { PhotoGrid } from './PhotoGrid.js';
import { PhotoProblemNotices } from './PhotoProblemNotices.js';
import { PhotoTile } from './PhotoTile.js';
import { PhotoTips } from './PhotoTips.js';
import { UploadTile } from './UploadTile.js';

function PhotoGridSkeleton() {
  return (
    <Skeleton>
      <PhotoGrid renderSlot={() => <SkeletonBlock height="100%" radius={radii.row} />} />
    </Skeleton>
  );
}

/** The photo grid with its actions and advice. `editor` is the result of `usePhotoEditor`. */
export function PhotoEditor({ editor }) {
  const { t } = useTranslation();
  const { query, photos, tiles } = editor;
  const [selectedPhotoId, setSelectedPhotoId] = useState(null);
  const [overlay, setOverlay] = useState(null);
  const selectedIndex = photos.findIndex(({ id }) => id === selectedPhotoId);

  function openActions(photoId) {
    setSelectedPhotoId(photoId);
    setOverlay('actions');
  }

  function renderSlot(slotIndex) {
    const tile = tiles[slotIndex];
    if (!tile) return <EmptyTile slotIndex={slotIndex} onPress={editor.addPhoto} />;
    return tile.upload ? (
      <UploadTile
        upload={tile.upload}
        slotIndex={slotIndex}
        onRetry={() => editor.retryUpload(tile.upload)}
        onDiscard={() => editor.discardUpload(tile.id)}
      />
    ) : (
      <PhotoTile
        photo={tile.photo}
        slotIndex={slotIndex}
        isDeleting={tile.id === editor.deletingPhotoId}
        onPress={() => openActions(tile.id)}
      />
    );
  }

  if (!query.data) return <QueryFallback query={query} skeleton={<PhotoGridSkeleton />} />;
  return (
    <>
      <PhotoGrid renderSlot={renderSlot} />
      <PhotoProblemNotices tiles={tiles} onReplace={editor.replacePhoto} />
      <Notice
        icon="shield-checkmark"
        title={t('photos.safetyTitle')}
        message={t('photos.safetyMessage')}
      />
      <PhotoTips />
      {selectedIndex !== -1 && (
        <PhotoActionSheet
          editor={editor}
          photoIndex={selectedIndex}
          isOpen={overlay === 'actions'}
          onClose={() => setOverlay(null)}
          onView={() => setOverlay('viewer')}
        />
      )}
      {selectedIndex !== -1 && overlay === 'viewer' && (
        <ImageViewer
          images={photos.map(({ image }) => image)}
          initialIndex={selectedIndex}
          onClose={() => setOverlay(null)}
        />
      )}
    </>
  );
}
