import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, MemberPhoto, Tag, Touchable, VerifiedMark } from '../../../components/index.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { spacing } from '../../../theme/index.js';
import { LikeButton } from '../../likes/components/LikeButton.js';
import { useResultCardStyles } from './resultCardStyles.js';

export const MemberCard = memo(function MemberCard({ member }) {
  const { t } = useTranslation();
  const cardStyles = useResultCardStyles();
  const navigation = useNavigation();
  const { formatNameAndAge, formatPrefecture, formatChildren, joinDetails } = useFormatters();
  const details = joinDetails([
    formatPrefecture(member.prefecture),
    member.occupation,
    t(`common.activity.${member.activity}`),
  ]);

  return (
    <View style={cardStyles.card}>
      <Touchable
        label={formatNameAndAge(member)}
        accessibilityHint={joinDetails([details, formatChildren(member)])}
        onPress={() => navigation.navigate('ProfileDetail', { memberId: member.id })}
      >
        <MemberPhoto photo={member.photo} style={cardStyles.photo} />
        {member.sharedCommunityCount > 0 && (
          <Tag
            tone="surface"
            icon="sparkles"
            label={t('search.sharedCommunityCount', { count: member.sharedCommunityCount })}
            style={cardStyles.photoTag}
          />
        )}
        <View style={cardStyles.body}>
          <View>
            <View style={styles.nameRow}>
              <AppText variant="heading" style={styles.name}>
                {formatNameAndAge(member)}
              </AppText>
              {member.isVerified && <VerifiedMark />}
            </View>
            <AppText variant="caption" color="textMuted">
              {details}
            </AppText>
          </View>
          {Boolean(member.introExcerpt) && (
            <AppText numberOfLines={3}>{member.introExcerpt}</AppText>
          )}
          <View style={styles.tags}>
            <Tag
              icon={member.eligibility === 'parent' ? 'happy' : 'leaf'}
              label={formatChildren(member)}
            />
            {member.marriageIntent && (
              <Tag icon="diamond" label={t(`common.marriageIntents.${member.marriageIntent}`)} />
            )}
          </View>
        </View>
      </Touchable>
      <View style={[cardStyles.photo, styles.likeAnchor]}>
        <LikeButton member={member} variant="round" style={styles.like} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  nameRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingRight: 64,
    marginBottom: 2,
  },
  name: { flexShrink: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: 2 },
  // Has the photo's size, so that the button can straddle the photo's lower edge.
  likeAnchor: { position: 'absolute', top: 0, pointerEvents: 'box-none' },
  like: { position: 'absolute', right: 18, bottom: -30 },
});
