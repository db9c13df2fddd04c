import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  IconButton,
  Logo,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '../../components/index.js';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus.js';
import { queryKeys } from '../../storage/queryKeys.js';
import { spacing } from '../../theme/index.js';
import { BrowsePane } from './components/BrowsePane.js';
import { JoinedPane } from './components/JoinedPane.js';
import { useCommunityCatalog } from './hooks/useCommunityCatalog.js';
import { useMemberships } from './hooks/useMemberships.js';

export function CommunitiesScreen({ navigation }) {
  const { t } = useTranslation();
  const [pane, setPane] = useState('browse');
  const catalog = useCommunityCatalog();
  const memberships = useMemberships();
  useRefetchOnFocus(queryKeys.communities);

  const header = (
    <ScreenHeader
      title={t('communities.title')}
      leading={<Logo />}
      trailing={
        <IconButton
          icon="bulb-outline"
          label={t('communities.proposal.title')}
          onPress={() => navigation.navigate('CommunityProposal')}
        />
      }
    />
  );
  const joinedLabel = t('communities.joinedTab', { count: memberships.joinedIds.length });

  return (
    <Screen header={header} isScrollable={false} savedAt={catalog.query.dataUpdatedAt}>
      <SegmentedControl
        isTabList
        options={[
          { value: 'browse', label: t('communities.browse') },
          { value: 'joined', label: joinedLabel },
        ]}
        value={pane}
        onChange={setPane}
        style={styles.tabs}
      />
      {pane === 'browse' ? (
        <BrowsePane catalog={catalog} memberships={memberships} />
      ) : (
        <JoinedPane
          catalog={catalog}
          memberships={memberships}
          onBrowse={() => setPane('browse')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
});
