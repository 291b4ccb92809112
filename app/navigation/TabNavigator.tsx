import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LiveBar } from '~/features/presence';
import { usePalette } from '~/hooks/usePalette';
import { LayersIcon, MapIcon, MenuIcon, RouteIcon, RssIcon } from '~/lib/icons';
import { FONTS } from '~/lib/theme/palette';
import { MoreScreen } from '../account/MoreScreen';
import { FeedScreen } from '../community/FeedScreen';
import { MapScreen } from '../map/MapScreen';
import { OutboxBanner } from '../outbox/OutboxBanner';
import { QuiverScreen } from '../quiver/QuiverScreen';
import { SessionsScreen } from '../sessions/SessionsScreen';
import { useRoutes, type TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const TABS = [
  ['Map', MapScreen, MapIcon],
  ['Feed', FeedScreen, RssIcon],
  ['Quiver', QuiverScreen, LayersIcon],
  ['Sessions', SessionsScreen, RouteIcon],
  ['More', MoreScreen, MenuIcon],
] as const;

function Foot(props: BottomTabBarProps): ReactNode {
  const routes = useRoutes();
  return (
    <>
      <OutboxBanner />
      <LiveBar onOpen={spotId => routes.navigate('Spot', { spotId, tab: 'riders' })} />
      <BottomTabBar {...props} />
    </>
  );
}

export function TabNavigator({ firstTab }: { firstTab: keyof TabRoutes }): ReactNode {
  const { subtle } = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      initialRouteName={firstTab}
      tabBar={props => <Foot {...props} />}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: subtle,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: FONTS.medium,
          fontWeight: 'normal',
          fontSize: 11,
          lineHeight: 14,
        },
        tabBarStyle: { height: 60 + bottom, paddingTop: 2 },
      }}
    >
      {TABS.map(([name, component, Shape]) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ tabBarIcon: ({ color }) => <Shape color={color} size={22} /> }}
        />
      ))}
    </Tab.Navigator>
  );
}
