import {CounterSettingsScreen} from '@screens/CounterSettingsScreen';
import {OutlineScreen} from '@screens/OutlineScreen';
import {ReminderScreen} from '@screens/ReminderScreen';
import {RemindersScreen} from '@screens/RemindersScreen';
import {TrackerScreen} from '@screens/TrackerScreen';

export const trackerScreens = {
  Tracker: {
    screen: TrackerScreen,
    linking: 'projects/:projectId',
    // On iOS, pulling out a panel or sliding across the plus would otherwise leave the screen.
    options: {gestureEnabled: false},
  },
  Outline: {screen: OutlineScreen, linking: 'projects/:projectId/outline'},
  Reminders: {screen: RemindersScreen, linking: 'projects/:projectId/reminders'},
  Reminder: {screen: ReminderScreen, linking: 'projects/:projectId/reminder'},
  CounterSettings: {screen: CounterSettingsScreen, linking: 'counter-settings'},
};
