import type { ComponentType } from 'react';
import { BlockedRidersScreen } from '../account/BlockedRidersScreen';
import { CreditsScreen } from '../account/CreditsScreen';
import { DeleteAccountScreen } from '../account/DeleteAccountScreen';
import { ProfileScreen } from '../account/ProfileScreen';
import { SettingsScreen } from '../account/SettingsScreen';
import { AlertEditorScreen } from '../alerts/AlertEditorScreen';
import { AlertsScreen } from '../alerts/AlertsScreen';
import { LeaderboardsScreen } from '../community/LeaderboardsScreen';
import { PlanEditorScreen } from '../community/PlanEditorScreen';
import { ChangeRigScreen } from '../live/ChangeRigScreen';
import { GoLiveScreen } from '../live/GoLiveScreen';
import { AddSpotScreen } from '../map/AddSpotScreen';
import { MergeSpotsScreen } from '../moderation/MergeSpotsScreen';
import { ModerationScreen } from '../moderation/ModerationScreen';
import { OutboxScreen } from '../outbox/OutboxScreen';
import { CalculatorsScreen } from '../quiver/CalculatorsScreen';
import { GearEditorScreen } from '../quiver/GearEditorScreen';
import { InsightsScreen } from '../sessions/InsightsScreen';
import { SessionEditorScreen } from '../sessions/SessionEditorScreen';
import { SessionScreen } from '../sessions/SessionScreen';
import { TrackScreen } from '../sessions/TrackScreen';
import { TrimScreen } from '../sessions/TrimScreen';
import { SpotScreen } from '../spot/SpotScreen';
import type { RouteProps, Routes } from './routes';

type Screens = {
  [Name in Exclude<keyof Routes, 'Tabs'>]: {
    path: string;
    component: ComponentType<RouteProps<Name>>;
  };
};

/** Every screen above the tabs, with the path that links to it. */
export const SCREENS: Screens = {
  Spot: { path: 'spot/:spotId', component: SpotScreen },
  GearEditor: { path: 'gear', component: GearEditorScreen },
  GoLive: { path: 'go-live', component: GoLiveScreen },
  ChangeRig: { path: 'change-rig', component: ChangeRigScreen },
  Session: { path: 'session/:sessionId', component: SessionScreen },
  SessionEditor: { path: 'edit-session', component: SessionEditorScreen },
  Track: { path: 'session/:sessionId/track', component: TrackScreen },
  Trim: { path: 'session/:sessionId/trim', component: TrimScreen },
  Insights: { path: 'insights', component: InsightsScreen },
  AddSpot: { path: 'add-spot', component: AddSpotScreen },
  Alerts: { path: 'alerts', component: AlertsScreen },
  AlertEditor: { path: 'edit-alert', component: AlertEditorScreen },
  PlanEditor: { path: 'spot/:spotId/add-plan', component: PlanEditorScreen },
  Leaderboards: { path: 'leaderboards', component: LeaderboardsScreen },
  Calculators: { path: 'calculators', component: CalculatorsScreen },
  Moderation: { path: 'moderation', component: ModerationScreen },
  MergeSpots: { path: 'merge-spots', component: MergeSpotsScreen },
  BlockedRiders: { path: 'blocked-riders', component: BlockedRidersScreen },
  Credits: { path: 'credits', component: CreditsScreen },
  DeleteAccount: { path: 'delete-account', component: DeleteAccountScreen },
  Outbox: { path: 'outbox', component: OutboxScreen },
  Settings: { path: 'settings', component: SettingsScreen },
  Profile: { path: 'profile', component: ProfileScreen },
};
