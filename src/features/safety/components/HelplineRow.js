import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { ListRow, Tag } from '../../../components/index.js';
import { useToast } from '../../../context/ToastContext.js';

export function HelplineRow({ helpline, phoneNumber, tone }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const name = t(`safety.guide.helplines.${helpline}.title`);

  function dialNumber() {
    // An unescaped '#' would start the URL's fragment.
    openURL(`tel:${encodeURIComponent(phoneNumber)}`).catch(() =>
      showToast(t('safety.guide.callFailed', { phoneNumber }), 'error'),
    );
  }

  return (
    <ListRow
      title={name}
      subtitle={t(`safety.guide.helplines.${helpline}.subtitle`)}
      label={t('safety.guide.call', { name, phoneNumber })}
      trailing={<Tag icon="call" label={phoneNumber} tone={tone} />}
      onPress={dialNumber}
    />
  );
}
