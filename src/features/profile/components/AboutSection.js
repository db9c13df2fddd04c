import { MARRIAGE_INTENTS } from '@hidamari/functions/domain/enums.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Card, TextField } from '../../../components/index.js';
import { ChoiceField } from './ChoiceField.js';
import { ProfileTextField } from './ProfileTextField.js';

export function AboutSection({ control }) {
  const { t } = useTranslation();
  return (
    <Card title={t('profile.edit.aboutTitle')}>
      <ProfileTextField control={control} name="occupation" returnKeyType="done" />
      <TextField
        control={control}
        name="heightCm"
        label={t('profile.fields.heightCm')}
        placeholder={t('profile.placeholders.heightCm')}
        keyboardType="number-pad"
        returnKeyType="done"
        trailing={
          <AppText color="textMuted" style={styles.unit}>
            {t('profile.edit.centimetres')}
          </AppText>
        }
      />
      <ChoiceField
        control={control}
        name="marriageIntent"
        options={MARRIAGE_INTENTS.map((value) => ({
          value,
          label: t(`common.marriageIntents.${value}`),
        }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  unit: { paddingRight: 14 },
});
