import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tag } from '../../../components/index.js';

const ID_STATUS_TONES = {
  none: 'neutral',
  pending: 'warning',
  approved: 'success',
  rejected: 'warning',
};

export function TagRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

/** A member's sanction, if any, and their role or ID status. */
export function MemberTags({ member: { status, role, idStatus } }) {
  const { t } = useTranslation();
  return (
    <>
      {status !== 'active' && (
        <Tag tone="danger" icon="ban" label={t(`moderation.statuses.${status}`)} />
      )}
      {role === 'moderator' ? (
        <Tag icon="key" label={t('moderation.member.moderator')} />
      ) : (
        <Tag
          tone={ID_STATUS_TONES[idStatus]}
          icon={idStatus === 'approved' ? 'shield-checkmark' : 'shield-outline'}
          label={t(`moderation.idStatuses.${idStatus}`)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
