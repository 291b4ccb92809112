import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { GearType } from '~/domain/gear';

export type TabRoutes = Record<'Map' | 'Feed' | 'Quiver' | 'Sessions' | 'More', undefined>;

export type SpotTab = 'guide' | 'riders' | 'forecast' | 'chat' | 'plans' | 'leaderboard';

/** Params are ids, never whole objects. `failedId` names an outbox item to correct. */
export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Spot: { spotId: string; tab?: SpotTab };
  GearEditor: { gearId?: string; type?: GearType; failedId?: string } | undefined;
  GoLive: { spotId?: string } | undefined;
  ChangeRig: undefined;
  Session: { sessionId: string };
  SessionEditor: { sessionId?: string; outingId?: string; failedId?: string } | undefined;
  Track: { sessionId: string };
  Trim: { sessionId: string };
  Insights: undefined;
  AddSpot: { lat: number; lon: number } | undefined;
  Alerts: undefined;
  AlertEditor: { alertId?: string; spotId?: string } | undefined;
  PlanEditor: { spotId: string };
  Leaderboards: undefined;
  Calculators: undefined;
  Moderation: undefined;
  MergeSpots: { sourceId?: string } | undefined;
  Outbox: undefined;
  Settings: undefined;
  Profile: undefined;
  BlockedRiders: undefined;
  Credits: undefined;
  DeleteAccount: undefined;
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useRoutes(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
