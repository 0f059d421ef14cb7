import type { Audience, Route, TabName } from '../types';
import { accountRoutes, type AccountParams } from './account';
import { bookingRoutes, type BookingParams } from './booking';
import { callRoutes, type CallParams } from './call';
import { catalogRoutes, type CatalogParams } from './catalog';
import { challengesRoutes, type ChallengesParams } from './challenges';
import { chatRoutes, type ChatParams } from './chat';
import { playerRoutes, type PlayerParams } from './player';
import { reminderRoutes, type ReminderParams } from './reminder';

export type Params = AccountParams &
  BookingParams &
  CallParams &
  CatalogParams &
  ChallengesParams &
  ChatParams &
  PlayerParams &
  ReminderParams;
export type RouteName = keyof Params;

export const routes: Record<RouteName, Route> = {
  ...accountRoutes,
  ...bookingRoutes,
  ...callRoutes,
  ...catalogRoutes,
  ...challengesRoutes,
  ...chatRoutes,
  ...playerRoutes,
  ...reminderRoutes,
};

export function routesFor(audience: Audience): RouteName[] {
  return (Object.keys(routes) as RouteName[]).filter((name) => routes[name].who.includes(audience));
}

export const TABS: Partial<Record<Audience, readonly [TabName, ...TabName[]]>> = {
  member: ['Home', 'Explore', 'Support', 'Team', 'Profile'],
  therapist: ['Inbox', 'Profile'],
  psychologist: ['Agenda', 'Availability', 'Profile'],
};

export const FIRST_SCREEN: Record<Audience, RouteName | 'Tabs'> = {
  visitor: 'Welcome',
  newcomer: 'Onboarding',
  outsider: 'NoAccess',
  member: 'Tabs',
  therapist: 'Tabs',
  psychologist: 'Tabs',
};
