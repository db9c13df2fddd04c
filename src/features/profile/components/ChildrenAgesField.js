import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field, SelectField } from '../../../components/index.js';
import { ChildAgeSheet } from './ChildAgeSheet.js';

const HALF_GAP = 5;

/** One optional age for each child of the form's `childrenCount`. */
export function ChildrenAgesField({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'childrenAges' });
  const childrenCount = useWatch({ control, name: 'childrenCount' });
  const [editedIndex, setEditedIndex] = useState(0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!childrenCount) return null;

  const ages = Array.from({ length: childrenCount }, (_, index) => field.value[index] ?? null);
  const formatLabel = (index) => t('profile.edit.childAgeLabel', { position: index + 1 });

  function openSheet(index) {
    setEditedIndex(index);
    setIsSheetOpen(true);
  }

  return (
    <Field label={t('profile.fields.childrenAges')}>
      <View style={styles.grid}>
        {ages.map((age, index) => (
          <SelectField
            key={index}
            accessibilityLabel={formatLabel(index)}
            valueText={age === null ? '' : t('profile.childAge', { age })}
            placeholder={t('profile.edit.childAgePlaceholder')}
            onPress={() => openSheet(index)}
            style={styles.cell}
          />
        ))}
      </View>
      <ChildAgeSheet
        title={formatLabel(editedIndex)}
        isOpen={isSheetOpen}
        value={ages[editedIndex]}
        onClose={() => setIsSheetOpen(false)}
        onChange={(newAge) =>
          field.onChange(ages.map((age, index) => (index === editedIndex ? newAge : age)))
        }
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { width: '50%', padding: HALF_GAP },
});
