import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, Checkbox, Field, Icon, Touchable } from '../../../components/index.js';
import { createThemedStyles, sizes, spacing } from '../../../theme/index.js';
import { LEGAL_DOCUMENTS } from '../../legal/legalDocuments.js';

export function ConsentField({ control }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'hasAcceptedTerms' });
  return (
    <Card style={styles.card}>
      <Field ref={ref} errorCode={error?.message}>
        <Checkbox label={t('onboarding.account.consent')} isChecked={value} onChange={onChange} />
      </Field>
      <View>
        {LEGAL_DOCUMENTS.map((document) => (
          <Touchable
            key={document}
            role="link"
            label={t(`onboarding.account.${document}`)}
            onPress={() => navigation.navigate('Legal', { document })}
            style={styles.link}
          >
            <AppText color="accent" style={styles.linkLabel}>
              {t(`onboarding.account.${document}`)}
            </AppText>
            <Icon name="chevron-forward" size={16} color="textMuted" />
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.md, paddingTop: 14, paddingBottom: spacing.xs },
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  linkLabel: { flex: 1 },
}));
