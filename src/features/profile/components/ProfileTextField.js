import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextField } from '../../../components/index.js';
import { spacing } from '../../../theme/index.js';
import { ContactMaskNotice } from './ContactMaskNotice.js';

/** The free-text profile field `name`, with its label, placeholder and masking notice. */
export function ProfileTextField({ control, name, ...fieldProps }) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <TextField
        control={control}
        name={name}
        label={t(`profile.fields.${name}`)}
        placeholder={t(`profile.placeholders.${name}`)}
        {...fieldProps}
      />
      <ContactMaskNotice control={control} name={name} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
