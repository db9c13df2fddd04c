import { maskContactDetails } from '@hidamari/functions/domain/contactMasking.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/index.js';

const hasContactDetails = (text) => maskContactDetails(text) !== text;

/** Appears as soon as the form's text field `name` holds something that others will see masked. */
export function ContactMaskNotice({ control, name }) {
  const { t } = useTranslation();
  if (!hasContactDetails(useWatch({ control, name }))) return null;
  return <Notice tone="warning" icon="eye-off" message={t('profile.edit.contactMasked')} />;
}
