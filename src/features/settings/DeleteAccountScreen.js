import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  BulletList,
  Button,
  Card,
  HeroCard,
  Icon,
  Notice,
  Screen,
  ScreenHeader,
} from '../../components/index.js';
import { useSession } from '../../context/SessionContext.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { spacing } from '../../theme/index.js';
import { useSubscription } from '../membership/hooks/useSubscription.js';

const ICON_BY_ERASED_ITEM = {
  profile: 'person-outline',
  chats: 'chatbubbles-outline',
  communities: 'people-outline',
  signIn: 'phone-portrait-outline',
};
const KEPT_ITEMS = ['filedReports', 'openReports', 'emailHash'];

function PaidTimeNotice() {
  const { t } = useTranslation();
  const { formatJstDate } = useFormatters();
  const { subscription, isActive } = useSubscription();
  return (
    <Notice
      tone="warning"
      icon="ribbon"
      title={
        isActive && t('settings.deletion.paidUntil', { date: formatJstDate(subscription.endsAt) })
      }
      message={t('settings.deletion.paidTime')}
    />
  );
}

/** Also opens during sign-up, when there may be an Auth record but no member. */
export function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation();
  const { status, member } = useSession();
  const footer = (
    <Button
      variant="dangerSecondary"
      label={t('settings.deletion.continue')}
      onPress={() => navigation.navigate('DeletionConfirmation')}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('settings.deletion.title')} />} footer={footer}>
      <HeroCard
        art="leaf-fluttering-in-wind"
        title={t('settings.deletion.heading')}
        message={t('settings.deletion.intro')}
      />
      {member?.gender === 'male' && <PaidTimeNotice />}
      <Card title={t('settings.deletion.erasedTitle')} style={styles.card}>
        {Object.entries(ICON_BY_ERASED_ITEM).map(([item, icon]) => (
          <View key={item} style={styles.item}>
            <Icon name={icon} size={22} color="accent" />
            <AppText style={styles.itemText}>{t(`settings.deletion.erased.${item}`)}</AppText>
          </View>
        ))}
      </Card>
      <Card title={t('settings.deletion.keptTitle')} style={styles.card}>
        <BulletList
          variant="caption"
          color="textMuted"
          items={KEPT_ITEMS.map((item) => t(`settings.deletion.kept.${item}`))}
        />
      </Card>
      {status === 'member' && (
        <Notice
          icon="cafe"
          title={t('settings.deletion.breakTitle')}
          message={t('settings.deletion.breakMessage')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  item: { flexDirection: 'row', gap: spacing.md },
  itemText: { flex: 1 },
});
