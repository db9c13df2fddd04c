import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Field, OptionCard } from '../../../components/index.js';
import { spacing } from '../../../theme/index.js';
import { usePrivacyOptions } from '../hooks/usePrivacySetting.js';

/** The first choice of who sees the profile. Other props go to Field. */
export function VisibilityField({ value, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const options = usePrivacyOptions('visibility');
  const question = t('profile.privacy.visibility.question');
  return (
    <Field style={styles.field} {...fieldProps}>
      <AppText variant="heading" role="heading">
        {question}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {t('profile.privacy.changeLater')}
      </AppText>
      <View role="radiogroup" aria-label={question} style={styles.options}>
        {options.map(({ value: optionValue, ...rowProps }) => (
          <OptionCard
            key={optionValue}
            isSelected={optionValue === value}
            onPress={() => onChange(optionValue)}
            {...rowProps}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: spacing.md },
  options: { gap: 10 },
});
