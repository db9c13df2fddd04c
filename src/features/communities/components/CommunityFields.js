import { COMMUNITY_CATEGORIES } from '@hidamari/functions/domain/enums.js';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SegmentedField } from '../../../components/index.js';
import { CoverPicker } from './CoverPicker.js';

export function CategoryField({ control }) {
  const { t } = useTranslation();
  const options = COMMUNITY_CATEGORIES.map((category) => ({
    value: category,
    label: t(`communities.categories.${category}`),
  }));
  return (
    <SegmentedField
      control={control}
      name="category"
      label={t('communities.proposal.category')}
      options={options}
    />
  );
}

export function CoverField({ control }) {
  const { value, onChange } = useController({ control, name: 'cover' }).field;
  return <CoverPicker value={value} onChange={onChange} />;
}
