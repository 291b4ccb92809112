import type { ComponentType } from 'react';
import { ProfileScreen } from '../account/ProfileScreen';
import { SettingsScreen } from '../account/SettingsScreen';
import { ChangeRigScreen } from '../live/ChangeRigScreen';
import { GoLiveScreen } from '../live/GoLiveScreen';
import { OutboxScreen } from '../outbox/OutboxScreen';
import { GearEditorScreen } from '../quiver/GearEditorScreen';
import { SessionEditorScreen } from '../sessions/SessionEditorScreen';
import { SessionScreen } from '../sessions/SessionScreen';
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
  Outbox: { path: 'outbox', component: OutboxScreen },
  Settings: { path: 'settings', component: SettingsScreen },
  Profile: { path: 'profile', component: ProfileScreen },
};
