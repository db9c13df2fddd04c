import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Icon, ListRow } from '../../../components/index.js';
import { useMember } from '../../../context/SessionContext.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { useSubscription } from '../../membership/hooks/useSubscription.js';
import { useFreeTimeLabel } from '../hooks/useFreeTimeLabel.js';

const PHOTO_REVIEWS = ['approved', 'pending', 'rejected'];

function LinkRow({ routeName, needsAttention = false, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <ListRow
      trailing={needsAttention ? <Icon name="alert-circle" size={22} color="danger" /> : undefined}
      onPress={() => navigation.navigate(routeName)}
      {...rowProps}
    />
  );
}

function MembershipRow() {
  const { t } = useTranslation();
  const { formatJstDate } = useFormatters();
  const { subscription, isActive } = useSubscription();
  const subtitle = isActive
    ? t('profile.me.membershipActive', { date: formatJstDate(subscription.endsAt) })
    : t('profile.me.membershipInactive');
  return (
    <LinkRow
      routeName="Membership"
      icon="ribbon-outline"
      title={t('profile.me.membership')}
      subtitle={subscription === undefined ? undefined : subtitle}
    />
  );
}

/** The rows of the Me tab, each with the current state of what it opens. */
export function AccountRows({ photos, freeTimeSlots = [] }) {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const formatFreeTime = useFreeTimeLabel();
  const { gender, eligibility, idStatus } = useMember();
  const countPhotos = (review) => photos.filter((photo) => photo.review === review).length;
  const photoCountLabels = PHOTO_REVIEWS.filter(countPhotos).map((review) =>
    t(`profile.me.photoCounts.${review}`, { photoCount: countPhotos(review) }),
  );

  return (
    <>
      <LinkRow
        routeName="Photos"
        icon="images-outline"
        title={t('photos.screenTitle')}
        subtitle={joinDetails(photoCountLabels)}
        needsAttention={countPhotos('rejected') > 0}
      />
      <LinkRow
        routeName="Verification"
        icon="id-card-outline"
        title={t('profile.me.verification')}
        subtitle={t(`profile.me.idStatuses.${idStatus}`)}
        needsAttention={idStatus === 'rejected'}
      />
      {gender === 'male' && <MembershipRow />}
      <LinkRow
        routeName="FreeTime"
        icon="calendar-outline"
        title={t('profile.freeTime.title')}
        subtitle={formatFreeTime(freeTimeSlots) || t('profile.me.freeTimeUnset')}
      />
      <LinkRow
        routeName="BasicInfoEdit"
        icon="person-outline"
        title={t('profile.me.basicInfo')}
        subtitle={t('profile.me.basicInfoHint')}
      />
      <LinkRow
        routeName="SafetyGuide"
        icon="shield-checkmark-outline"
        title={t('profile.me.safetyGuide')}
        subtitle={t(`profile.me.safetyGuideHints.${eligibility}`)}
      />
    </>
  );
}
