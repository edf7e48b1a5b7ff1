import {ServicesProvider} from '@providers/ServicesProvider';
import {NavigationContext} from '@react-navigation/native';
import {act, renderHook, waitFor} from '@testing-library/react-native';
import {memoryServices} from '../../../test/sync/memoryServices';
import {addProject, tap} from '../../../test/sync/records';
import {useMediaUri, useRecord, useRecords, useStore} from '.';

function renderOnScreen(hook) {
  const focusListeners = new Set();
  const screen = {
    focused: true,
    isFocused: () => screen.focused,
    addListener: (_, listener) => {
      focusListeners.add(listener);
      return () => focusListeners.delete(listener);
    },
    uncover: () => {
      screen.focused = true;
      focusListeners.forEach(listener => listener());
    },
  };
  const services = memoryServices();
  const wrapper = ({children}) => (
    <ServicesProvider services={services}>
      <NavigationContext value={screen}>{children}</NavigationContext>
    </ServicesProvider>
  );
  const {result} = renderHook(() => ({store: useStore(), value: hook()}), {wrapper});
  return {screen, store: result.current.store, value: () => result.current.value};
}

it('shows each tap in a record', () => {
  const {store, value} = renderOnScreen(() => useRecord('project', 'scarf'));
  expect(value()).toBeUndefined();
  act(() => addProject(store, 'scarf'));
  act(() => tap(store, 'scarf'));
  expect(value().row).toBe(1);
});

it('leaves a covered list alone, and brings it up to date when it shows again', () => {
  const {screen, store, value} = renderOnScreen(() => useRecords('project'));
  act(() => addProject(store, 'scarf'));
  screen.focused = false;
  act(() => tap(store, 'scarf', 3));
  expect(value()).toMatchObject([{row: 0}]);
  act(screen.uncover);
  expect(value()).toMatchObject([{row: 3}]);
});

it('says that a picture failed when it is neither kept nor reachable', async () => {
  const {value} = renderOnScreen(() => useMediaUri('cover'));
  expect(value()).toEqual({uri: null, failed: false});
  await waitFor(() => expect(value()).toEqual({uri: null, failed: true}));
});
