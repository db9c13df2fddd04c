import { useTranslation } from 'react-i18next';
import { HeroCard, RowGroup, Screen, ScreenHeader } from '../../components/index.js';
import { LegalRows } from '../legal/components/LegalRows.js';
import { SupportRow } from './components/SupportRow.js';

/** Support and the legal texts for visitors and removed members, who cannot open Settings. */
export function HelpScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('settings.help.title')} />}>
      <HeroCard
        art="sunflower"
        title={t('settings.help.heading')}
        message={t('settings.help.message')}
      />
      <RowGroup>
        <SupportRow />
        <LegalRows />
      </RowGroup>
    </Screen>
  );
}
