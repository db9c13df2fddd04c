import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow, RowGroup } from '../../../components/index.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { useTheme } from '../../../theme/index.js';
import { ACTION_APPEARANCES, listAccountActions } from '../moderatorActions.js';

export function AccountActions({ member, pendingActionName, onStartAction }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const actions = listAccountActions(member);
  if (actions.length === 0) return null;
  return (
    <RowGroup title={t('moderation.member.actions')}>
      {actions.map((action) => (
        <ListRow
          key={action.name}
          icon={`${ACTION_APPEARANCES[action.name].icon}-outline`}
          title={t(`moderation.actions.${action.name}.label`)}
          subtitle={t(`moderation.actions.${action.name}.hint`)}
          trailing={
            action.name === pendingActionName ? (
              <ActivityIndicator color={colors.accent} />
            ) : undefined
          }
          isDestructive={action.isDestructive}
          isDisabled={!isOnline}
          onPress={() => onStartAction(action)}
        />
      ))}
    </RowGroup>
  );
}
