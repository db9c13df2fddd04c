import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/index.js';
import { SupportSheet } from './SupportSheet.js';

export function SupportRow({ subtitle }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="help-buoy-outline"
        title={t('settings.support.title')}
        subtitle={subtitle}
        onPress={() => setIsOpen(true)}
      />
      <SupportSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
