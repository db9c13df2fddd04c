import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText, Notice } from '../../../components/index.js';
import { CommunityChips } from '../../communities/components/CommunityChips.js';
import { useFreeTimeLabel } from '../hooks/useFreeTimeLabel.js';
import { FamilyCard } from './FamilyCard.js';

/** The parts of a profile that only the full MemberProfile has. */
export function ProfileSections({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatFreeTime = useFreeTimeLabel();
  const { intro, sharedFreeTimeSlots, withheldFields } = profile;
  return (
    <>
      {sharedFreeTimeSlots.length > 0 && (
        <Notice
          tone="success"
          icon="calendar"
          title={t('profile.detail.bothFree', { freeTime: formatFreeTime(sharedFreeTimeSlots) })}
        />
      )}
      {intro !== '' && <AppText variant="bodyLarge">{intro}</AppText>}
      <CommunityChips member={profile} />
      <FamilyCard profile={profile} />
      {Object.values(withheldFields).includes('verified') && (
        <Notice
          icon="lock-open"
          message={t('profile.detail.verifyToSee')}
          actionLabel={t('profile.detail.verifyAction')}
          onPress={() => navigation.navigate('Verification')}
        />
      )}
    </>
  );
}
