import { useTranslation } from 'react-i18next';
import { HeroCard } from '../../../components/index.js';
import { useFormatters } from '../../../hooks/useFormatters.js';

const ART_BY_STATE = {
  none: 'love-letter',
  active: 'sparkling-heart',
  expired: 'hourglass-not-done',
};

export function MembershipHero({ subscription, isActive }) {
  const { t } = useTranslation();
  const { formatJstDate } = useFormatters();
  const inactiveState = subscription ? 'expired' : 'none';
  const state = isActive ? 'active' : inactiveState;
  const date = subscription && formatJstDate(subscription.endsAt);
  return (
    <HeroCard
      art={ART_BY_STATE[state]}
      title={t(`membership.hero.${state}.title`, { date })}
      message={t(`membership.hero.${state}.message`, { date })}
    />
  );
}
