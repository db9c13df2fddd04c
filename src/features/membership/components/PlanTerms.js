import { calculateSubscriptionEnd } from '@hidamari/functions/domain/subscription.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Touchable } from '../../../components/index.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { sizes, spacing } from '../../../theme/index.js';
import { LEGAL_DOCUMENTS } from '../../legal/legalDocuments.js';

/** The end date that buying `plan` would give, and the legal links. */
export function PlanTerms({ plan, currentEndsAt }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatJstDate } = useFormatters();
  const endsAt = calculateSubscriptionEnd({ plan, currentEndsAt, now: new Date() });
  return (
    <View>
      <AppText variant="caption" color="textMuted" isCentered>
        {t(currentEndsAt ? 'membership.wouldExtend' : 'membership.wouldEnd', {
          date: formatJstDate(endsAt),
        })}
      </AppText>
      <View style={styles.links}>
        {LEGAL_DOCUMENTS.map((document) => (
          <Touchable
            key={document}
            role="link"
            onPress={() => navigation.navigate('Legal', { document })}
            style={styles.link}
          >
            <AppText variant="caption" color="textMuted" style={styles.linkText}>
              {t(`membership.${document}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.sm },
  linkText: { textDecorationLine: 'underline' },
});
