import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Card,
  HeroCard,
  ListRow,
  Logo,
  RowGroup,
  Screen,
  ScreenHeader,
} from '../../components/index.js';
import { useMember } from '../../context/SessionContext.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { spacing } from '../../theme/index.js';
import { LegalRows } from '../legal/components/LegalRows.js';
import { ExitRows } from '../settings/components/ExitRows.js';
import { SupportRow } from '../settings/components/SupportRow.js';

export function SuspendedScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatReviewReason } = useFormatters();
  const { statusReason } = useMember();
  return (
    <Screen header={<ScreenHeader title={t('common.appName')} leading={<Logo />} />}>
      <HeroCard
        art="locked"
        title={t('safety.suspended.title')}
        message={t('safety.suspended.message')}
      />
      <Card title={t('safety.suspended.reason')} style={styles.reason}>
        <AppText selectable>{formatReviewReason(statusReason)}</AppText>
      </Card>
      <RowGroup>
        <ListRow
          icon="chatbubbles-outline"
          title={t('safety.suspended.chats')}
          onPress={() => navigation.navigate('Chats')}
        />
        <SupportRow subtitle={t('safety.suspended.appeal')} />
        <LegalRows />
      </RowGroup>
      <ExitRows />
    </Screen>
  );
}

const styles = StyleSheet.create({
  reason: { gap: spacing.sm },
});
