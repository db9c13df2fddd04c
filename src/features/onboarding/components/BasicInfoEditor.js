import { isIdentityLocked } from '@hidamari/functions/domain/profile.js';
import { useTranslation } from 'react-i18next';
import { Card, Icon, ListRow } from '../../../components/index.js';
import { useMember } from '../../../context/SessionContext.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { GenderField, NicknameField, PrefectureField } from './BasicInfoFields.js';
import { BirthDateField } from './BirthDateField.js';
import { EligibilityField } from './EligibilityField.js';

/** The fields of `useBasicInfoEditor`. */
export function BasicInfoEditor({ form }) {
  const { t } = useTranslation();
  const { formatBirthDate, joinDetails } = useFormatters();
  const member = useMember();
  const isLocked = isIdentityLocked(member);
  return (
    <>
      <Card>
        {!isLocked && <GenderField control={form.control} />}
        {!isLocked && <BirthDateField form={form} />}
        <NicknameField control={form.control} />
        <PrefectureField control={form.control} />
      </Card>
      {isLocked && (
        <ListRow
          leading={<Icon name="lock-closed" size={22} color="textMuted" />}
          title={joinDetails([
            formatBirthDate(member.birthDate),
            t(`common.genders.${member.gender}`),
          ])}
          subtitle={t('errors.basicInfoLocked')}
        />
      )}
      <EligibilityField control={form.control} label={t('onboarding.edit.eligibility')} />
    </>
  );
}
