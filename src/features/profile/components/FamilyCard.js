import { useTranslation } from 'react-i18next';
import { FactCard } from './FactCard.js';
import { FactRow } from './FactRow.js';

function formatChildrenAges(t, childrenAges) {
  const ages = childrenAges
    .filter((age) => age !== null)
    .map((age) => t('profile.childAge', { age }));
  if (ages.length <= 1) return ages[0] ?? null;
  const leadingAges = ages.slice(0, -1).join(t('profile.ageSeparator'));
  return `${leadingAges}${t('profile.lastListSeparator')}${ages.at(-1)}`;
}

function OwnChildrenRows({ profile }) {
  const { t } = useTranslation();
  const { childrenCount, childrenAges, livesWithChildren, childSupport, withheldFields } = profile;
  const getLockedReason = (fieldName) =>
    withheldFields?.[fieldName] && t(`profile.detail.withheld.${withheldFields[fieldName]}`);
  const livingKey = livesWithChildren ? 'together' : 'apart';
  return (
    <>
      <FactRow
        label={t('profile.detail.children')}
        value={childrenCount && t('profile.childrenCount', { childrenCount })}
      />
      <FactRow
        label={t('profile.detail.ages')}
        value={formatChildrenAges(t, childrenAges)}
        lockedReason={getLockedReason('childrenAges')}
      />
      <FactRow
        label={t('profile.detail.livesWithChildren')}
        value={livesWithChildren === null ? null : t(`profile.living.${livingKey}`)}
      />
      <FactRow
        label={t('profile.fields.childSupport')}
        value={childSupport && t(`profile.detail.childSupport.${childSupport}`)}
      />
      <FactRow
        isParagraph
        label={t('profile.detail.childPersonality')}
        value={profile.childPersonality}
        lockedReason={getLockedReason('childPersonality')}
      />
    </>
  );
}

/** The family section of a MemberProfile. */
export function FamilyCard({ profile }) {
  const { t } = useTranslation();
  return (
    <FactCard title={t('profile.detail.family')}>
      {profile.eligibility === 'open' ? (
        <FactRow label={t('profile.detail.children')} value={t('profile.detail.noChildren')} />
      ) : (
        <OwnChildrenRows profile={profile} />
      )}
      <FactRow
        isParagraph
        label={t('profile.fields.pastMarriageLessons')}
        value={profile.pastMarriageLessons}
      />
      <FactRow isParagraph label={t('profile.fields.partnerHopes')} value={profile.partnerHopes} />
    </FactCard>
  );
}
