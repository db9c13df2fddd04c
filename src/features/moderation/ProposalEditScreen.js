import { LANGUAGES } from '@hidamari/functions/domain/enums.js';
import {
  MAX_COMMUNITY_DESCRIPTION_LENGTH,
  MAX_COMMUNITY_NAME_LENGTH,
} from '@hidamari/functions/domain/limits.js';
import { communityEditSchema } from '@hidamari/functions/domain/schemas/community.js';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, Screen, ScreenHeader, SubmitFooter, TextField } from '../../components/index.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { CategoryField, CoverField } from '../communities/components/CommunityFields.js';
import { useModeratorActions } from './hooks/useModeratorActions.js';
import { createAction } from './moderatorActions.js';

/** Approves `route.params.proposal` with the moderator's wording, category and cover. */
export function ProposalEditScreen({ route }) {
  const { t, i18n } = useTranslation();
  const { id, name, description, category, cover } = route.params.proposal;
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(communityEditSchema),
    defaultValues: {
      name: { ja: name, en: name },
      description: { ja: description, en: description },
      category,
      cover,
    },
  });
  const leaveScreen = useLeaveGuard({ hasChanges: formState.isDirty });
  const { startAction, pendingActionName } = useModeratorActions({ onResolved: leaveScreen });

  const approveProposal = handleSubmit((community) =>
    startAction(
      createAction('approveProposal', community.name[i18n.language], { proposalId: id, community }),
    ),
  );

  return (
    <Screen
      header={<ScreenHeader title={t('moderation.proposals.editTitle')} />}
      footer={
        <SubmitFooter
          label={t('moderation.proposals.approveEdit')}
          isBusy={Boolean(pendingActionName)}
          onSubmit={approveProposal}
        />
      }
    >
      {LANGUAGES.map((language) => (
        <Card key={language}>
          <TextField
            control={control}
            name={`name.${language}`}
            label={t(`moderation.proposals.name.${language}`)}
            lengthLimit={MAX_COMMUNITY_NAME_LENGTH}
            returnKeyType="done"
          />
          <TextField
            control={control}
            name={`description.${language}`}
            label={t(`moderation.proposals.description.${language}`)}
            lengthLimit={MAX_COMMUNITY_DESCRIPTION_LENGTH}
            multiline
          />
        </Card>
      ))}
      <Card>
        <CategoryField control={control} />
        <CoverField control={control} />
      </Card>
    </Screen>
  );
}
