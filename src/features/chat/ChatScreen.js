import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { getErrorCode } from '../../api/errorCodes.js';
import { OfflineBanner, StateView } from '../../components/index.js';
import { useMember } from '../../context/SessionContext.js';
import { createThemedStyles, spacing } from '../../theme/index.js';
import { ChatFallback } from './components/ChatFallback.js';
import { ChatHeader } from './components/ChatHeader.js';
import { ChatMenu } from './components/ChatMenu.js';
import { Conversation } from './components/Conversation.js';
import { useChatPartners } from './hooks/useChatPartners.js';
import { useChatSummary } from './hooks/useChatSummary.js';
import { useMessageRows } from './hooks/useMessageRows.js';

// The lists keep the cards fresh, so opening a chat reads one only if none is cached.
const PARTNER_QUERY_OPTIONS = { refetchOnMount: (query) => !query.state.data };

const isPermissionDenied = ({ error }) =>
  Boolean(error) && getErrorCode(error) === 'permissionDenied';

function UnavailableChat({ summaryQuery, isLocked }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = { label: t('common.back'), onPress: () => navigation.goBack() };
  if (summaryQuery.data === null) {
    return <StateView art="leaf-fluttering-in-wind" title={t('chat.goneTitle')} action={action} />;
  }
  if (!isLocked) return <ChatFallback query={summaryQuery} />;
  return (
    <StateView
      art="locked"
      title={t('chat.lockedTitle')}
      message={t('chat.lockedMessage')}
      action={action}
    />
  );
}

function Chat({ matchId }) {
  const styles = useStyles();
  const isMemberActive = useMember().status === 'active';
  const summaryQuery = useChatSummary(matchId);
  const { rows, query } = useMessageRows(matchId);
  const summary = summaryQuery.data;
  const [partner] = useChatPartners(summary ? [summary] : [], PARTNER_QUERY_OPTIONS);
  const isLocked = isPermissionDenied(summaryQuery) || isPermissionDenied(query);
  const menu = summary && isMemberActive && (
    <ChatMenu summary={summary} nickname={partner?.nickname ?? summary.partnerNickname} />
  );

  return (
    <View style={styles.screen}>
      <ChatHeader summary={summary} partner={partner} trailing={menu} />
      <OfflineBanner savedAt={query.dataUpdatedAt} style={styles.offlineBanner} />
      {summary && !isLocked ? (
        <Conversation summary={summary} partner={partner} rows={rows} query={query} />
      ) : (
        <ScrollView contentContainerStyle={styles.unavailable}>
          <UnavailableChat summaryQuery={summaryQuery} isLocked={isLocked} />
        </ScrollView>
      )}
    </View>
  );
}

export function ChatScreen({ route }) {
  const { matchId } = route.params;
  // A notification can replace the params of a chat that is already open.
  return <Chat key={matchId} matchId={matchId} />;
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  offlineBanner: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
  unavailable: { flexGrow: 1, padding: spacing.lg },
}));
