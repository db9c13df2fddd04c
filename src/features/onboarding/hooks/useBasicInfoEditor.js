import { createBasicInfoUpdateSchema } from '@hidamari/functions/domain/schemas/basicInfo.js';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useQueryClient } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useConfirmation } from '../../../context/ConfirmationContext.js';
import { useMember } from '../../../context/SessionContext.js';
import { useOperationMutation } from '../../../hooks/useOperation.js';
import { queryKeys } from '../../../storage/queryKeys.js';

const BasicInfoUpdateSchema = v.lazy(() => createBasicInfoUpdateSchema(new Date()));

/** The form over the member's saved basic info. `onSaved` also runs when nothing has changed. */
export function useBasicInfoEditor(onSaved) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirmation();
  const { id, gender, birthDate, nickname, prefecture, eligibility } = useMember();
  const form = useForm({
    resolver: valibotResolver(BasicInfoUpdateSchema),
    values: { gender, birthDate, nickname, prefecture, eligibility },
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty } = form.formState;
  const { mutate, error, isPending } = useOperationMutation('updateBasicInfo', {
    onError: undefined,
    onSuccess: () => {
      queryClient.invalidateQueries({ queryKey: queryKeys.memberLists });
      queryClient.invalidateQueries({ queryKey: queryKeys.memberProfile(id) });
    },
  });

  function confirmChildDetailsRemoval() {
    return requestConfirmation({
      title: t('onboarding.edit.removeChildren.title'),
      message: t('onboarding.edit.removeChildren.message'),
      confirmLabel: t('onboarding.edit.removeChildren.confirm'),
      isDestructive: true,
    });
  }

  function handleSaved(_, basicInfo) {
    form.reset(basicInfo, { keepDirtyValues: false });
    onSaved();
  }

  async function saveBasicInfo(basicInfo) {
    if (!isDirty) return onSaved();
    const removesChildDetails = eligibility === 'parent' && basicInfo.eligibility === 'open';
    if (removesChildDetails && !(await confirmChildDetailsRemoval())) return undefined;
    return mutate(basicInfo, { onSuccess: handleSaved });
  }

  return {
    form,
    isDirty,
    footerProps: { error, isBusy: isPending, onSubmit: form.handleSubmit(saveBasicInfo) },
  };
}
