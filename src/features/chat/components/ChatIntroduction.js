import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Art, Avatar, Icon, Touchable } from '../../../components/index.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { createThemedStyles, radii, shadows, spacing } from '../../../theme/index.js';
import { useCommunityCatalog } from '../../communities/hooks/useCommunityCatalog.js';
import { useMemberProfile } from '../../profile/hooks/useMemberProfile.js';
import { SafetyNote } from './SafetyNote.js';

const COMMUNITY_OPENER_KEYS = ['chat.openers.firstCommunity', 'chat.openers.secondCommunity'];

function useOpeners(partnerId) {
  const { t, i18n } = useTranslation();
  const { profile } = useMemberProfile(partnerId);
  const { communitiesById } = useCommunityCatalog();
  const communityOpeners = (profile?.sharedCommunityIds ?? [])
    .map((communityId) => communitiesById[communityId])
    .filter(Boolean)
    .slice(0, COMMUNITY_OPENER_KEYS.length)
    .map(({ cover, name }, openerIndex) => ({
      art: cover.art,
      text: t(COMMUNITY_OPENER_KEYS[openerIndex], { community: name[i18n.language] }),
    }));
  return [...communityOpeners, { art: 'sun', text: t('chat.openers.general') }];
}

function Openers({ partnerId, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.openers}>
      <AppText variant="label" color="textMuted" role="heading">
        {t('chat.openersTitle')}
      </AppText>
      {useOpeners(partnerId).map(({ art, text }) => (
        <Touchable key={text} label={text} onPress={() => onSelect(text)} style={styles.opener}>
          <Art name={art} size={28} />
          <AppText style={styles.openerText}>{text}</AppText>
          <Icon name="add-circle-outline" size={22} color="accent" />
        </Touchable>
      ))}
    </View>
  );
}

/** What an open chat shows before its first message. Openers need `onSelectOpener`. */
export function ChatIntroduction({ summary, partner, onSelectOpener }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDay } = useFormatters();
  return (
    <>
      <View style={styles.greeting}>
        <Avatar photo={partner?.photo} size={96} style={styles.avatar} />
        <AppText variant="heading" role="heading" isCentered>
          {t('chat.matchedWith', { nickname: partner?.nickname ?? summary.partnerNickname })}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatDay(summary.updatedAt)}
        </AppText>
      </View>
      <SafetyNote />
      {onSelectOpener && <Openers partnerId={summary.partnerId} onSelect={onSelectOpener} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  greeting: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  avatar: { marginBottom: spacing.sm, borderWidth: 4, borderColor: colors.surface },
  openers: { gap: spacing.sm },
  opener: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
    ...shadows.row,
  },
  openerText: { flex: 1, fontSize: 14, lineHeight: 20 },
}));
