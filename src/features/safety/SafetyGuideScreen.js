import { useTranslation } from 'react-i18next';
import {
  AppText,
  HeroCard,
  Notice,
  RowGroup,
  Screen,
  ScreenHeader,
} from '../../components/index.js';
import { HelplineRow } from './components/HelplineRow.js';
import { SafetyTip } from './components/SafetyTip.js';
import HELPLINES from './helplines.json';

const TIPS = [
  { topic: 'children', art: 'teddy-bear', gradientIndex: 1 },
  { topic: 'warningSigns', art: 'warning', gradientIndex: 5 },
  { topic: 'money', art: 'purse', gradientIndex: 3 },
  { topic: 'firstDate', art: 'hot-beverage', gradientIndex: 0 },
  { topic: 'introduction', art: 'seedling', gradientIndex: 4 },
];

export function SafetyGuideScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('safety.guide.title')} />}>
      <HeroCard art="shield" title={t('safety.guide.heading')} message={t('safety.guide.intro')} />
      {TIPS.map((tip) => (
        <SafetyTip key={tip.topic} {...tip} />
      ))}
      <Notice
        icon="flag"
        title={t('safety.guide.reportTitle')}
        message={t('safety.guide.reportMessage')}
      />
      <RowGroup title={t('safety.guide.helplinesTitle')}>
        {HELPLINES.map((helpline) => (
          <HelplineRow key={helpline.phoneNumber} {...helpline} />
        ))}
      </RowGroup>
      <AppText variant="caption" color="textMuted" isCentered>
        {t('safety.guide.helplinesNote')}
      </AppText>
    </Screen>
  );
}
