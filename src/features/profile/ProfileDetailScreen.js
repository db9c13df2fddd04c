import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback, Screen, ScreenHeader, StateView } from '../../components/index.js';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus.js';
import { queryKeys } from '../../storage/queryKeys.js';
import { ProfileMenu } from './components/ProfileMenu.js';
import { ProfilePage } from './components/ProfilePage.js';
import { useMemberProfile } from './hooks/useMemberProfile.js';

export function ProfileDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { memberId } = route.params;
  const { card, profile, isUnavailable, query } = useMemberProfile(memberId);
  // A copy of the card: a report in progress stays open if the profile becomes unavailable.
  const [menuMember, setMenuMember] = useState(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  useRefetchOnFocus(queryKeys.memberProfile(memberId));

  function openMenu() {
    setMenuMember(card);
    setIsMenuOpen(true);
  }

  // The member can have left before the block's response, and goBack would close another screen.
  function leaveProfile() {
    if (navigation.isFocused()) navigation.goBack();
  }

  function renderPage() {
    if (isUnavailable) {
      return (
        <Screen header={<ScreenHeader />}>
          <StateView
            art="leaf-fluttering-in-wind"
            title={t('profile.detail.goneTitle')}
            message={t('profile.detail.goneMessage')}
            action={{ label: t('profile.detail.goneAction'), onPress: () => navigation.goBack() }}
          />
        </Screen>
      );
    }
    if (!card && (query.isError || query.isPaused)) {
      return (
        <Screen header={<ScreenHeader />}>
          <QueryFallback query={query} />
        </Screen>
      );
    }
    return <ProfilePage card={card} profile={profile} query={query} onOpenMenu={openMenu} />;
  }

  return (
    <>
      {renderPage()}
      {menuMember && (
        <ProfileMenu
          member={menuMember}
          isOpen={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
          onBlocked={leaveProfile}
        />
      )}
    </>
  );
}
