import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, CountBadge, Icon, Touchable } from '../components/index.js';
import { useUnreadMessageCount } from '../features/chat/hooks/useUnreadMessageCount.js';
import { useLikeSummary } from '../features/likes/hooks/useLikeSummary.js';
import { createThemedStyles, radii, shadows, sizes, spacing } from '../theme/index.js';

const ICON_BY_ROUTE_NAME = {
  Search: 'search',
  Communities: 'people',
  Likes: 'heart',
  Chats: 'chatbubbles',
  Me: 'person',
};

export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const badgeCounts = { Likes: useLikeSummary()?.receivedCount, Chats: useUnreadMessageCount() };

  function selectTab(route) {
    // useScrollToTop listens to this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, routeIndex) => {
        const isSelected = routeIndex === state.index;
        const color = isSelected ? 'accent' : 'textMuted';
        const icon = ICON_BY_ROUTE_NAME[route.name];
        const label = t(`common.tabs.${route.name}`);
        const badgeCount = badgeCounts[route.name];
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={label}
            aria-selected={isSelected}
            aria-valuetext={badgeCount ? t('common.newCount', { count: badgeCount }) : undefined}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <View>
              <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
              <CountBadge count={badgeCount} style={styles.badge} />
            </View>
            <AppText variant="micro" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.tabBar,
  },
  tab: {
    flexGrow: 1,
    minWidth: 54,
    height: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
  badge: { position: 'absolute', top: -5, left: 15 },
}));
