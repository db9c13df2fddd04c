import { getProfileSchema } from '@hidamari/functions/domain/schemas/profile.js';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useSession } from '../../../context/SessionContext.js';
import {
  createFormValues,
  PROFILE_DRAFT_NAME,
  profileDraftSchema,
  selectChangedValues,
} from '../profileDraft.js';
import { useSaveProfile } from './useSaveProfile.js';

const KEEP_VALIDATION_STATE = { keepErrors: true, keepIsSubmitted: true };

const hasEntries = (values) => Object.keys(values).length > 0;

function readDraft(memberStorage, savedValues) {
  const draft = memberStorage.read(PROFILE_DRAFT_NAME, profileDraftSchema) ?? {};
  return selectChangedValues(draft, savedValues);
}

/**
 * The form over the live `profile` document. Changed fields are stored as a draft on every edit;
 * the others follow the document, so a stale copy never overwrites a change made elsewhere.
 */
export function useProfileForm(profile) {
  const { member, memberStorage } = useSession();
  const { eligibility } = member;
  const save = useSaveProfile();
  const savedValues = useMemo(() => createFormValues(profile, eligibility), [profile, eligibility]);
  const [initialDraft] = useState(() => readDraft(memberStorage, savedValues));
  const [hasChanges, setHasChanges] = useState(hasEntries(initialDraft));
  const [isDraftRestored, setIsDraftRestored] = useState(hasChanges);
  const { control, getValues, handleSubmit, reset, setValue, subscribe } = useForm({
    defaultValues: { ...savedValues, ...initialDraft },
    resolver: valibotResolver(getProfileSchema(eligibility)),
    mode: 'onTouched',
  });

  useEffect(() => {
    const draft = readDraft(memberStorage, savedValues);
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        const changedValues = selectChangedValues(values, savedValues);
        memberStorage.write(PROFILE_DRAFT_NAME, changedValues);
        setHasChanges(hasEntries(changedValues));
      },
    });
    reset({ ...savedValues, ...draft }, KEEP_VALIDATION_STATE);
    return unsubscribe;
  }, [memberStorage, reset, savedValues, subscribe]);

  function resetForm(values) {
    reset(values);
    memberStorage.remove(PROFILE_DRAFT_NAME);
    setIsDraftRestored(false);
  }

  function appendToIntro(text) {
    const paragraphs = [getValues('intro').trimEnd(), text].filter(Boolean);
    setValue('intro', paragraphs.join('\n\n'), { shouldValidate: true });
  }

  /** Validates and saves, then calls `onSaved`. After a failure the draft remains. */
  function submitForm(onSaved) {
    // Free time has its own screen; the schema's default for it must not be written.
    return handleSubmit(({ freeTimeSlots, ...fields }) =>
      save.mutate(fields, {
        onSuccess: () => {
          resetForm(createFormValues(fields, eligibility));
          onSaved();
        },
      }),
    )();
  }

  return {
    control,
    hasChanges,
    isDraftRestored: isDraftRestored && hasChanges,
    isSaving: save.isPending,
    saveError: save.error,
    appendToIntro,
    discardChanges: () => resetForm(savedValues),
    submitForm,
  };
}
