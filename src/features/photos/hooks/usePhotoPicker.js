import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../../context/ConfirmationContext.js';
import { useDeviceModules } from '../../../context/ServicesContext.js';
import { useToast } from '../../../context/ToastContext.js';

/** Returns `openPicker(onPicked)`, which explains a denied permission and links to the settings. */
export function usePhotoPicker() {
  const { t } = useTranslation();
  const { pickPhoto, openSettings } = useDeviceModules();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  async function explainDeniedAccess() {
    const shouldOpenSettings = await requestConfirmation({
      art: 'camera',
      title: t('photos.deniedTitle'),
      message: t('photos.deniedMessage'),
      confirmLabel: t('common.openSettings'),
      cancelLabel: t('common.later'),
    });
    if (shouldOpenSettings) openSettings();
  }

  const picker = useMutation({
    mutationFn: () => pickPhoto(),
    onSuccess: ({ status, ...source }, onPicked) => {
      if (status === 'picked') onPicked(source);
      if (status === 'denied') explainDeniedAccess();
    },
    onError: () => showToast(t('photos.pickerFailed'), 'error'),
  });

  return (onPicked) => {
    if (!picker.isPending) picker.mutate(onPicked);
  };
}
