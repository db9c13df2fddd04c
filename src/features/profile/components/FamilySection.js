import { CHILD_SUPPORT_STATUSES } from '@hidamari/functions/domain/enums.js';
import { MAX_PARENT_TEXT_LENGTH } from '@hidamari/functions/domain/limits.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Card, Notice, OptionSheet } from '../../../components/index.js';
import { usePrivacySetting } from '../hooks/usePrivacySetting.js';
import { ChildrenAgesField } from './ChildrenAgesField.js';
import { ChildrenCountField } from './ChildrenCountField.js';
import { ChoiceField } from './ChoiceField.js';
import { ProfileTextField } from './ProfileTextField.js';

function ChildDetailsAudienceNotice() {
  const { t } = useTranslation();
  const { value, isDisabled, openSheet, sheetProps } = usePrivacySetting('childDetailsAudience');
  return (
    <>
      <Notice
        icon="lock-closed"
        message={t(`profile.edit.audience.${value}`)}
        actionLabel={isDisabled ? undefined : t('profile.edit.changeAudience')}
        onPress={isDisabled ? undefined : openSheet}
      />
      <OptionSheet {...sheetProps} />
    </>
  );
}

/** The questions about a parent's own children. */
export function FamilySection({ control }) {
  const { t } = useTranslation();
  return (
    <Card title={t('profile.edit.familyTitle')} subtitle={t('profile.edit.optionalSubtitle')}>
      <ChildrenCountField control={control} />
      <ChildrenAgesField control={control} />
      <ProfileTextField
        control={control}
        name="childPersonality"
        multiline
        footerAction={
          <AppText variant="caption" color="textMuted" style={styles.hint}>
            {t('profile.edit.childPrivacyHint')}
          </AppText>
        }
        lengthLimit={MAX_PARENT_TEXT_LENGTH}
      />
      <ChildDetailsAudienceNotice />
      <ChoiceField
        control={control}
        name="livesWithChildren"
        options={[
          { value: true, label: t('profile.living.together') },
          { value: false, label: t('profile.living.apart') },
        ]}
      />
      <ChoiceField
        control={control}
        name="childSupport"
        options={CHILD_SUPPORT_STATUSES.map((value) => ({
          value,
          label: t(`profile.edit.childSupport.${value}`),
        }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  hint: { flex: 1 },
});
