import { LANGUAGES } from '@hidamari/functions/domain/enums.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, ListRow, OptionSheet } from '../../../components/index.js';
import { useLanguage } from '../../../context/LanguageContext.js';

const PREFERENCES = ['system', ...LANGUAGES];

export function LanguageRow() {
  const { t } = useTranslation();
  const { languagePreference, changeLanguagePreference } = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="language-outline"
        title={t('settings.language.title')}
        subtitle={t(`settings.language.${languagePreference}`)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('settings.language.title')}
        header={<AppText color="textMuted">{t('settings.language.hint')}</AppText>}
        options={PREFERENCES.map((value) => ({ value, title: t(`settings.language.${value}`) }))}
        value={languagePreference}
        onChange={changeLanguagePreference}
      />
    </>
  );
}
