import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import {
  Avatar,
  ListRow,
  PagedList,
  Screen,
  ScreenHeader,
  SearchField,
  StateView,
  Tag,
} from '../../components/index.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { usePagedOperation } from '../../hooks/usePagedOperation.js';
import { queryKeys } from '../../storage/queryKeys.js';
import { spacing } from '../../theme/index.js';

const DEBOUNCE_DELAY_MS = 350;

// Holds the typed text itself, so that a keystroke renders no row.
function LookupField({ onChangeQuery }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => onChangeQuery(text.trim()), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text, onChangeQuery]);
  return (
    <SearchField
      label={t('moderation.lookup.field')}
      value={text}
      onChangeText={setText}
      autoCorrect={false}
      autoFocus
      style={styles.field}
    />
  );
}

function MemberRow({ member, onPress }) {
  const { t } = useTranslation();
  const { formatDate, formatNameAndAge, formatPrefecture, joinDetails } = useFormatters();
  const { nickname, role, status, gender, prefecture, birthDate, createdAt } = member;
  const details = joinDetails([
    role === 'moderator' && t('moderation.member.moderator'),
    gender && t(`common.genders.${gender}`),
    prefecture && formatPrefecture(prefecture),
  ]);
  return (
    <ListRow
      leading={<Avatar photo={member.profilePhoto} />}
      title={birthDate ? formatNameAndAge(member) : nickname}
      subtitle={`${details}\n${t('moderation.lookup.joined', { date: formatDate(createdAt) })}`}
      trailing={
        status === 'active' ? undefined : (
          <Tag tone="danger" label={t(`moderation.statuses.${status}`)} />
        )
      }
      onPress={onPress}
    />
  );
}

function LookupResults({ query, onSelect }) {
  const { t } = useTranslation();
  const list = usePagedOperation({
    queryKey: queryKeys.memberLookup(query),
    operation: 'findMembers',
    input: { query },
  });
  return (
    <PagedList
      list={list}
      renderItem={({ item }) => <MemberRow member={item} onPress={() => onSelect(item.id)} />}
      keyboardDismissMode="on-drag"
      emptyState={
        <StateView
          art="magnifying-glass-tilted-left"
          title={t('moderation.lookup.emptyTitle')}
          message={t('moderation.lookup.emptyMessage')}
        />
      }
    />
  );
}

export function MemberLookupScreen({ navigation }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <Screen header={<ScreenHeader title={t('moderation.lookup.title')} />} isScrollable={false}>
      <LookupField onChangeQuery={setQuery} />
      {query === '' ? (
        <ScrollView contentContainerStyle={styles.prompt} keyboardDismissMode="on-drag">
          <StateView
            art="identification-card"
            title={t('moderation.lookup.promptTitle')}
            message={t('moderation.lookup.promptMessage')}
          />
        </ScrollView>
      ) : (
        <LookupResults
          query={query}
          onSelect={(memberId) => navigation.push('ModeratedMember', { memberId })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
  prompt: { paddingHorizontal: spacing.screen },
});
