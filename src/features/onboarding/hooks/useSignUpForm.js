import { valibotResolver } from '@hookform/resolvers/valibot';
import { useFocusEffect, useRoute } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useSignUpDraft } from '../SignUpDraftContext.js';

/** A form over the draft's `fieldNames` that saves each change, and its route as the one to resume. */
export function useSignUpForm(schema, fieldNames) {
  const { getDraft, updateDraft } = useSignUpDraft();
  const routeName = useRoute().name;
  const form = useForm({
    resolver: valibotResolver(schema),
    defaultValues: Object.fromEntries(fieldNames.map((name) => [name, getDraft()[name]])),
  });
  const { subscribe } = form;

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => updateDraft(values) }),
    [subscribe, updateDraft],
  );
  useFocusEffect(useCallback(() => updateDraft({ routeName }), [updateDraft, routeName]));

  return form;
}
