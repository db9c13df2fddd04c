import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../hooks/useErrorMessage.js';
import { useIsOnline } from '../hooks/useIsOnline.js';
import { RowsSkeleton } from './Skeleton.js';
import { StateView } from './StateView.js';

/** What a query without data shows: the offline state, the error with Retry, or `skeleton`. */
export function QueryFallback({ query, skeleton = <RowsSkeleton /> }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();

  if (!isOnline) {
    return (
      <StateView
        art="satellite-antenna"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      />
    );
  }
  if (!query.error) return skeleton;
  return (
    <StateView
      art="cloud-with-rain"
      title={t('common.loadFailedTitle')}
      message={getErrorMessage(query.error)}
      action={{
        label: t('common.retry'),
        isBusy: query.isFetching,
        onPress: () => query.refetch(),
      }}
    />
  );
}
