import { useTranslation } from 'react-i18next';
import { Avatar, Button, Icon, Notice, OptionCard, Sheet } from '../../../components/index.js';
import { useErrorMessage } from '../../../hooks/useErrorMessage.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { CommunityThumbnail } from '../../communities/components/CommunityCover.js';
import { formatElapsedTime } from '../formatElapsedTime.js';

const THUMBNAIL_SIZE = 40;

function ItemThumbnail({ item }) {
  if (item.cover) return <CommunityThumbnail cover={item.cover} size={THUMBNAIL_SIZE} />;
  return <Avatar photo={item.photo} size={THUMBNAIL_SIZE} />;
}

/** Lists a queue from `useQueue`, so that a moderator can skip to any item. */
export function QueueListSheet({ queue, title, isOpen, onClose }) {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const { query } = queue;
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      {queue.items.map((item) => (
        <OptionCard
          key={item.id}
          title={item.title}
          subtitle={joinDetails([
            item.isUrgent && t('moderation.reports.childSafety'),
            formatElapsedTime(t, item.receivedAt),
          ])}
          leading={<ItemThumbnail item={item} />}
          trailing={item.isUrgent ? <Icon name="warning" color="danger" /> : null}
          isSelected={item.id === queue.item?.id}
          onPress={() => {
            onClose();
            queue.selectItem(item.id);
          }}
        />
      ))}
      {query.isFetchNextPageError && (
        <Notice tone="danger" icon="alert-circle" message={getErrorMessage(query.error)} />
      )}
      {query.hasNextPage && (
        <Button
          variant="secondary"
          label={t('moderation.queue.showMore')}
          isBusy={query.isFetchingNextPage}
          isDisabled={!isOnline}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Sheet>
  );
}
