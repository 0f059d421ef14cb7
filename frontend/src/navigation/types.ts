import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

/** Who is holding the device. Each has a navigator of their own. */
export type Audience =
  'visitor' | 'newcomer' | 'member' | 'therapist' | 'psychologist' | 'outsider';

/** A tab is named after its first screen. */
export type TabName =
  'Home' | 'Explore' | 'Support' | 'Team' | 'Profile' | 'Inbox' | 'Agenda' | 'Availability';

export interface Route {
  /** With `:name` for a parameter. Other parameters travel in the query, as strings. */
  path: string;
  who: readonly Audience[];
  /**
   * With a tab, the screen opens in whichever tab is showing, and a link opens it in this one.
   * Without, it covers the tabs.
   */
  tab?: TabName;
  load: () => Promise<{ default: ComponentType }>;
  options?: NativeStackNavigationOptions;
}

export type Routes<Params> = Record<keyof Params, Route>;
