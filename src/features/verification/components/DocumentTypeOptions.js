import { ID_DOCUMENT_TYPES } from '@hidamari/functions/domain/enums.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field, OptionCard } from '../../../components/index.js';
import { spacing } from '../../../theme/index.js';

const ICON_BY_DOCUMENT_TYPE = {
  drivingLicence: 'car-outline',
  passport: 'airplane-outline',
  residenceCard: 'globe-outline',
  myNumberCard: 'id-card-outline',
};

export function DocumentTypeOptions({ value, onChange }) {
  const { t } = useTranslation();
  const label = t('verification.chooseDocument');
  return (
    <Field label={label} style={styles.field}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {ID_DOCUMENT_TYPES.map((documentType) => (
          <OptionCard
            key={documentType}
            icon={ICON_BY_DOCUMENT_TYPE[documentType]}
            title={t(`common.idDocumentTypes.${documentType}`)}
            subtitle={documentType === 'myNumberCard' ? t('verification.frontOnly') : undefined}
            isSelected={documentType === value}
            onPress={() => onChange(documentType)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: spacing.sm },
  options: { gap: spacing.sm },
});
