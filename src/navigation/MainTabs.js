import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ChatsScreen } from '../features/chat/ChatsScreen.js';
import { CommunitiesScreen } from '../features/communities/CommunitiesScreen.js';
import { LikesScreen } from '../features/likes/LikesScreen.js';
import { MeScreen } from '../features/profile/MeScreen.js';
import { SearchScreen } from '../features/search/SearchScreen.js';
import { TabBar } from './TabBar.js';

const Tab = createBottomTabNavigator();
const SCREEN_OPTIONS = { headerShown: false };

const renderTabBar = (tabBarProps) => <TabBar {...tabBarProps} />;

export function MainTabs() {
  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Communities" component={CommunitiesScreen} />
      <Tab.Screen name="Likes" component={LikesScreen} />
      <Tab.Screen name="Chats" component={ChatsScreen} />
      <Tab.Screen name="Me" component={MeScreen} />
    </Tab.Navigator>
  );
}
