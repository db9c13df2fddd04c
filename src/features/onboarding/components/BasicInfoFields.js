import { maskContactDetails } from '@hidamari/functions/domain/contactMasking.js';
import { GENDERS } from '@hidamari/functions/domain/enums.js';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  PrefectureSheet,
  SegmentedField,
  SelectField,
  TextField,
} from '../../../components/index.js';
import { useFormatters } from '../../../hooks/useFormatters.js';

export function GenderField({ control }) {
  const { t } = useTranslation();
  return (
    <SegmentedField
      control={control}
      name="gender"
      label={t('onboarding.basicInfo.gender')}
      options={GENDERS.map((value) => ({ value, label: t(`common.genders.${value}`) }))}
    />
  );
}

export function NicknameField({ control }) {
  const { t } = useTranslation();
  const nickname = useWatch({ control, name: 'nickname' });
  const hasContactDetails = maskContactDetails(nickname) !== nickname;
  return (
    <TextField
      control={control}
      name="nickname"
      label={t('onboarding.basicInfo.nickname')}
      placeholder={t('onboarding.basicInfo.nicknamePlaceholder')}
      hint={t(`onboarding.basicInfo.${hasContactDetails ? 'nicknameMasked' : 'nicknameHint'}`)}
      autoComplete="off"
      returnKeyType="done"
    />
  );
}

export function PrefectureField({ control }) {
  const { t } = useTranslation();
  const { formatPrefecture } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'prefecture' });
  return (
    <>
      <SelectField
        ref={ref}
        label={t('onboarding.basicInfo.prefecture')}
        placeholder={t('onboarding.basicInfo.choose')}
        valueText={value && formatPrefecture(value)}
        errorCode={error?.message}
        onPress={() => setIsSheetOpen(true)}
      />
      <PrefectureSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        selectedIds={value ? [value] : []}
        onChange={([prefectureId]) => onChange(prefectureId)}
        maxCount={1}
      />
    </>
  );
}

export function LivesWithChildrenField({ control }) {
  const { t } = useTranslation();
  return (
    <SegmentedField
      control={control}
      name="livesWithChildren"
      label={t('onboarding.basicInfo.livesWithChildren')}
      options={[
        { value: true, label: t('onboarding.basicInfo.livesTogether') },
        { value: false, label: t('onboarding.basicInfo.livesApart') },
        { value: null, label: t('onboarding.basicInfo.skip') },
      ]}
    />
  );
}
