import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardGestureArea, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StateView } from '../../../components/index.js';
import { createThemedStyles, spacing } from '../../../theme/index.js';
import { useMarkMessagesRead } from '../hooks/useMarkMessagesRead.js';
import { useSendRestriction } from '../hooks/useSendRestriction.js';
import { useSendQueue } from '../SendQueueContext.js';
import { ChatFallback } from './ChatFallback.js';
import { ChatIntroduction } from './ChatIntroduction.js';
import { ChatScrollView } from './ChatScrollView.js';
import { Composer, COMPOSER_INPUT_ID } from './Composer.js';
import { ComposerLock } from './ComposerLock.js';
import { MessageList } from './MessageList.js';

/** The messages and the composer of a chat whose summary has loaded. */
export function Conversation({ summary, partner, rows, query }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sendQueue = useSendQueue();
  const restriction = useSendRestriction(summary.state);
  const listRef = useRef(null);
  const composerRef = useRef(null);
  const { matchId } = summary;
  useMarkMessagesRead(summary, { isEnabled: rows.length > 0 });

  function sendMessage(body) {
    sendQueue.enqueueMessage({ id: randomUUID(), matchId, body });
    listRef.current?.scrollToEnd({ animated: true });
  }

  function appendToDraft(text) {
    composerRef.current.appendText(text);
  }

  function renderPlaceholder() {
    if (summary.hasMessages) return <ChatFallback query={query} />;
    if (summary.state === 'closed') {
      return <StateView art="leaf-fluttering-in-wind" title={t('chat.noMessages')} />;
    }
    return (
      <ChatIntroduction
        summary={summary}
        partner={partner}
        onSelectOpener={restriction ? null : appendToDraft}
      />
    );
  }

  return (
    <KeyboardGestureArea
      interpolator="ios"
      textInputNativeID={COMPOSER_INPUT_ID}
      style={styles.conversation}
    >
      {rows.length > 0 ? (
        <MessageList listRef={listRef} rows={rows} query={query} />
      ) : (
        <ChatScrollView contentContainerStyle={styles.placeholder}>
          {renderPlaceholder()}
        </ChatScrollView>
      )}
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
          {restriction ? (
            <ComposerLock restriction={restriction} />
          ) : (
            <Composer ref={composerRef} matchId={matchId} onSend={sendMessage} />
          )}
        </View>
      </KeyboardStickyView>
    </KeyboardGestureArea>
  );
}

const useStyles = createThemedStyles((colors) => ({
  conversation: { flex: 1 },
  placeholder: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
  },
}));
