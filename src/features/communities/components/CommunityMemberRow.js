import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Avatar, ListRow, Tag } from '../../../components/index.js';
import { useFormatters } from '../../../hooks/useFormatters.js';

// Below this width, in units of the text size, the tag shows only its number.
const MIN_FULL_TAG_WIDTH = 360;

export const CommunityMemberRow = memo(function CommunityMemberRow({ member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNameAndAge, formatPrefecture, formatChildren, joinDetails } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const { isSelf, sharedCommunityCount: count } = member;
  const tagLabel = isSelf ? t('communities.you') : t('communities.sharedCount', { count });
  const isTagCompact = !isSelf && width / fontScale < MIN_FULL_TAG_WIDTH;
  const hasTag = isSelf || count > 0;
  const subtitle = joinDetails([formatPrefecture(member.prefecture), formatChildren(member)]);
  return (
    <ListRow
      leading={<Avatar photo={member.photo} />}
      title={formatNameAndAge(member)}
      subtitle={subtitle}
      accessibilityHint={joinDetails([subtitle, hasTag && tagLabel])}
      trailing={
        hasTag && (
          <Tag
            icon={isSelf ? null : 'sparkles'}
            label={isTagCompact ? count : tagLabel}
            style={styles.tag}
          />
        )
      }
      onPress={() => navigation.push('ProfileDetail', { memberId: member.id })}
    />
  );
});

const styles = StyleSheet.create({
  tag: { maxWidth: '40%', paddingHorizontal: 10 },
});
