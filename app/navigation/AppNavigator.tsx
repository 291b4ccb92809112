import {
  NavigationContainer,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import mapValues from 'lodash/mapValues';
import type { ComponentType, ReactNode } from 'react';
import { LINK_PREFIX } from '~/domain/links';
import { OnboardingScreen } from '../account/OnboardingScreen';
import { WelcomeBack } from '../live/WelcomeBack';
import { Background } from '../root/Background';
import type { Routes, TabRoutes } from './routes';
import { SCREENS } from './screens';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './useNavigationTheme';
import { usePushNavigation } from './usePushNavigation';

const Stack = createNativeStackNavigator<ParamListBase>();
const OPTIONS = { headerShown: false };

const LINKING: LinkingOptions<Routes> = {
  prefixes: [LINK_PREFIX],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Map: 'map', Feed: 'feed', Quiver: 'quiver', Sessions: 'sessions', More: 'more' },
      },
      ...mapValues(SCREENS, ({ path }) => path),
    },
  },
};

export function AppNavigator({ firstTab }: { firstTab: keyof TabRoutes }): ReactNode {
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      linking={LINKING}
      {...usePushNavigation()}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={OPTIONS}
        layout={({ children, state }) => (
          <>
            {children}
            <Background />
            <WelcomeBack hidden={state.routes[state.index]?.name === 'SessionEditor'} />
          </>
        )}
      >
        <Stack.Screen name='Tabs'>{() => <TabNavigator firstTab={firstTab} />}</Stack.Screen>
        {Object.entries(SCREENS).map(([name, { component }]) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function OnboardingNavigator(): ReactNode {
  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={OPTIONS}>
        <Stack.Screen name='Onboarding' component={OnboardingScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
