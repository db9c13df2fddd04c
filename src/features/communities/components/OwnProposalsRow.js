import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/index.js';

export function OwnProposalsRow({ style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="bulb-outline"
      title={t('communities.proposal.ownTitle')}
      subtitle={t('communities.proposal.ownSubtitle')}
      onPress={() => navigation.navigate('OwnProposals', undefined, { pop: true })}
      style={style}
    />
  );
}
