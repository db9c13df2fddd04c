import { MAX_FILTER_PREFECTURE_COUNT } from '@hidamari/functions/domain/limits.js';
import { CHILDREN_COUNT_FILTERS } from '@hidamari/functions/domain/schemas/search.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import {
  Button,
  Card,
  Chip,
  ChipGroup,
  Field,
  PrefectureSheet,
  SegmentedControl,
  SelectField,
  Sheet,
} from '../../../components/index.js';
import { CommunityPickerSheet } from '../../communities/components/CommunityPickerSheet.js';
import { useFilterLabels } from '../hooks/useFilterLabels.js';
import { EMPTY_FILTERS } from '../hooks/useSearchFilters.js';
import { AgeRangeSlider } from './AgeRangeSlider.js';

// In a shorter window the fields overflow the sheet, so its footer has to be fixed.
const MIN_FITTING_WINDOW_HEIGHT = 780;

function ChildrenFields({ hasChildren, childrenCount, onChange }) {
  const { t } = useTranslation();
  return (
    <Field label={t('search.filterGroups.children')}>
      <SegmentedControl
        label={t('search.filterGroups.children')}
        options={[
          { value: null, label: t('search.any') },
          { value: true, label: t('search.hasChildrenOption') },
          { value: false, label: t('search.hasNoChildrenOption') },
        ]}
        value={hasChildren}
        onChange={(value) => onChange({ hasChildren: value, childrenCount: null })}
      />
      {hasChildren !== false && (
        <ChipGroup>
          {CHILDREN_COUNT_FILTERS.map((count) => (
            <Chip
              key={count}
              role="checkbox"
              label={t(`search.childrenCounts.${count}`)}
              isSelected={count === childrenCount}
              onPress={() =>
                onChange({
                  hasChildren: true,
                  childrenCount: count === childrenCount ? null : count,
                })
              }
            />
          ))}
        </ChipGroup>
      )}
    </Field>
  );
}

/** Edits `draft`, a copy of the filters. The search runs only when the member applies it. */
export function FilterSheet({ isOpen, draft, onChange, onApply, onClose }) {
  const { t } = useTranslation();
  const labels = useFilterLabels(draft);
  const { height, fontScale } = useWindowDimensions();
  const [openPicker, setOpenPicker] = useState(null);
  const updateDraft = (changes) => onChange({ ...draft, ...changes });
  const closePicker = () => setOpenPicker(null);

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={onClose}
        title={t('search.filters')}
        isTall={height / fontScale < MIN_FITTING_WINDOW_HEIGHT}
        footer={
          <>
            <Button label={t('search.apply')} onPress={() => onApply(draft)} />
            <Button
              variant="text"
              label={t('search.resetAll')}
              onPress={() => onApply(EMPTY_FILTERS)}
            />
          </>
        }
      >
        <Card>
          <Field label={t('search.filterGroups.age')}>
            <AgeRangeSlider minAge={draft.minAge} maxAge={draft.maxAge} onChange={updateDraft} />
          </Field>
          <SelectField
            label={t('search.filterGroups.prefectures')}
            valueText={labels.prefectures}
            placeholder={t('search.anywhere')}
            onPress={() => setOpenPicker('prefectures')}
          />
          <ChildrenFields {...draft} onChange={updateDraft} />
          <SelectField
            label={t('search.filterGroups.community')}
            valueText={labels.community}
            placeholder={t('search.any')}
            onPress={() => setOpenPicker('community')}
          />
        </Card>
      </Sheet>
      <PrefectureSheet
        isOpen={openPicker === 'prefectures'}
        onClose={closePicker}
        selectedIds={draft.prefectures}
        maxCount={MAX_FILTER_PREFECTURE_COUNT}
        onChange={(prefectures) => updateDraft({ prefectures })}
      />
      <CommunityPickerSheet
        isOpen={openPicker === 'community'}
        onClose={closePicker}
        value={draft.communityId}
        onChange={(communityId) => updateDraft({ communityId })}
      />
    </>
  );
}
