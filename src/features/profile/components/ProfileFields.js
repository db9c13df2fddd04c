import { MAX_PARENT_TEXT_LENGTH } from '@hidamari/functions/domain/limits.js';
import { useTranslation } from 'react-i18next';
import { Card, Notice, Skeleton, SkeletonBlock } from '../../../components/index.js';
import { useMember } from '../../../context/SessionContext.js';
import { useDiscardDialog } from '../../../hooks/useDiscardDialog.js';
import { radii } from '../../../theme/index.js';
import { AboutSection } from './AboutSection.js';
import { FamilySection } from './FamilySection.js';
import { IntroSection } from './IntroSection.js';
import { ProfileTextField } from './ProfileTextField.js';

export function ProfileFieldsSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={240} radius={radii.card} />
      <SkeletonBlock height={320} radius={radii.card} />
    </Skeleton>
  );
}

/** Every section of the profile form. `form` is the result of `useProfileForm`. */
export function ProfileFields({ form }) {
  const { t } = useTranslation();
  const { eligibility } = useMember();
  const confirmDiscard = useDiscardDialog();
  const { control } = form;

  async function handleDiscard() {
    if (await confirmDiscard()) form.discardChanges();
  }

  return (
    <>
      {form.isDraftRestored && (
        <Notice
          icon="document-text"
          message={t('profile.edit.draftRestored')}
          actionLabel={t('profile.edit.discard')}
          onPress={handleDiscard}
        />
      )}
      <IntroSection control={control} onAppend={form.appendToIntro} />
      {eligibility === 'parent' && <FamilySection control={control} />}
      <AboutSection control={control} />
      <Card title={t('profile.edit.hopesTitle')} subtitle={t('profile.edit.hopesSubtitle')}>
        {['pastMarriageLessons', 'partnerHopes'].map((name) => (
          <ProfileTextField
            key={name}
            control={control}
            name={name}
            multiline
            lengthLimit={MAX_PARENT_TEXT_LENGTH}
          />
        ))}
      </Card>
    </>
  );
}
