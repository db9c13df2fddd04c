import { CHILD_DETAILS_AUDIENCES, VISIBILITIES } from '@hidamari/functions/domain/enums.js';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../../context/SessionContext.js';
import { useToast } from '../../../context/ToastContext.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { useOperationMutation } from '../../../hooks/useOperation.js';
import { queryKeys } from '../../../storage/queryKeys.js';

const VALUES_BY_SETTING = {
  visibility: VISIBILITIES,
  childDetailsAudience: CHILD_DETAILS_AUDIENCES,
};
const ICON_BY_VALUE = {
  all: 'people-outline',
  verified: 'shield-checkmark-outline',
  private: 'eye-off-outline',
  matches: 'heart-outline',
};

/** Returns the choices of 'visibility' or 'childDetailsAudience' as OptionSheet options. */
export function usePrivacyOptions(settingName) {
  const { t } = useTranslation();
  return VALUES_BY_SETTING[settingName].map((value) => ({
    value,
    icon: ICON_BY_VALUE[value],
    title: t(`profile.privacy.${settingName}.${value}.title`),
    subtitle: t(`profile.privacy.${settingName}.${value}.description`),
  }));
}

/** One privacy setting of the member, with the props of the OptionSheet that saves it. */
export function usePrivacySetting(settingName) {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  const { id: memberId, [settingName]: value } = useMember();
  const options = usePrivacyOptions(settingName);
  const [isOpen, setIsOpen] = useState(false);
  const update = useOperationMutation('updatePrivacySettings', {
    onSuccess: () => {
      queryClient.resetQueries({ queryKey: queryKeys.memberProfile(memberId) });
      showToast(t('profile.privacy.saved'));
    },
  });

  return {
    value,
    isSaving: update.isPending,
    isDisabled: !isOnline || update.isPending,
    openSheet: () => setIsOpen(true),
    sheetProps: {
      title: t(`profile.privacy.${settingName}.question`),
      isOpen,
      options,
      value,
      onClose: () => setIsOpen(false),
      onChange: (newValue) => update.mutate({ [settingName]: newValue }),
    },
  };
}
