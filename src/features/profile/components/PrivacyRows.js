import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow, OptionSheet } from '../../../components/index.js';
import { useMember } from '../../../context/SessionContext.js';
import { useTheme } from '../../../theme/index.js';
import { usePrivacySetting } from '../hooks/usePrivacySetting.js';

function PrivacyRow({ settingName, icon }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { value, isSaving, isDisabled, openSheet, sheetProps } = usePrivacySetting(settingName);
  return (
    <>
      <ListRow
        icon={icon}
        title={t(`profile.privacy.${settingName}.title`)}
        subtitle={value && t(`profile.privacy.${settingName}.${value}.title`)}
        trailing={isSaving ? <ActivityIndicator color={colors.accent} /> : undefined}
        isDisabled={isDisabled}
        onPress={openSheet}
      />
      <OptionSheet {...sheetProps} />
    </>
  );
}

/** The rows that change who sees the profile and, for a parent, the children's details. */
export function PrivacyRows() {
  const { eligibility } = useMember();
  return (
    <>
      <PrivacyRow settingName="visibility" icon="eye-outline" />
      {eligibility === 'parent' && (
        <PrivacyRow settingName="childDetailsAudience" icon="lock-closed-outline" />
      )}
    </>
  );
}
