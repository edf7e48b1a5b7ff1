import {deviceAppState} from '@services/device/appState';
import {lastScreensSetting} from '@storage/lastScreens';
import {openStorage} from '@storage/openStorage';
import {counterSwitches, ownVoiceWords} from '@storage/projects';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createAudioPlayer} from 'expo-audio';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {useKeyEventListener} from 'expo-key-event';
import {ExpoSpeechRecognitionModule as recogniser} from 'expo-speech-recognition';
import {AccessibilityInfo, AppState, Dimensions, Keyboard, Platform} from 'react-native';
import {trigger} from 'react-native-haptic-feedback';
import {createApp} from '../../App';
import {makerWith} from '../support/projects';
import {MOUSE, patternFrom} from '../support/samplePatterns';
import {memoryServices} from '../sync/memoryServices';

const OWN_LANGUAGE = Intl.DateTimeFormat().resolvedOptions().locale;

const press = name => act(async () => fireEvent.press(screen.getByRole(/button|switch/, {name})));
const expectRounds = count =>
  expect(screen.getByTestId('row-count')).toHaveTextContent(String(count));
const nextFrame = () => act(async () => jest.advanceTimersByTime(20));
const resize = size =>
  Dimensions.set({window: {width: 390, height: 844, scale: 3, fontScale: 1, ...size}});
const say = (transcript, isFinal = false) =>
  act(async () => recogniser.emit('result', {isFinal, results: [{transcript}]}));

const appStateListeners = new Set();
const setAppState = state =>
  act(async () => appStateListeners.forEach(listener => listener(state)));

async function launch(services) {
  const App = createApp(services);
  render(<App />);
  await screen.findByTestId('row-count');
}

async function openTracker(prepare = store => {}) {
  const {id, store, services} = makerWith(
    patternFrom(MOUSE),
    {},
    memoryServices({appState: deviceAppState}),
  );
  store.settings.set(lastScreensSetting, {
    index: 1,
    routes: [{name: 'Tabs'}, {name: 'Tracker', params: {projectId: id}}],
  });
  prepare(store);
  await launch(services);
  return {services, stored: () => openStorage(services).storeOf(null).get('project', id)};
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest
    .spyOn(Platform, 'Version', 'get')
    .mockReturnValue(Platform.select({ios: '18.0', android: 35}));
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return {remove: () => appStateListeners.delete(listener)};
  });
  recogniser.supportsOnDeviceRecognition.mockReturnValue(true);
  recogniser.getSupportedLocales.mockResolvedValue({installedLocales: [OWN_LANGUAGE]});
  recogniser.requestMicrophonePermissionsAsync.mockResolvedValue({granted: true});
  resize({});
});

test('the app counts with a click and a buzz, says the count, and has it after being recreated', async () => {
  const {services, stored} = await openTracker();
  for (const name of ['Add a row', 'Add a row', 'Add a row', 'Take off a row']) await press(name);
  expectRounds(2);
  expect(stored().row).toBe(2);
  expect(trigger).toHaveBeenCalledTimes(4);
  await nextFrame();
  expect(createAudioPlayer.mock.results[0].value.play).toHaveBeenCalledTimes(4);
  const spoken = '2 rounds done. Now: round 3';
  if (Platform.OS === 'ios')
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(spoken);
  else expect(screen.getByText(spoken)).toHaveProp('accessibilityLiveRegion', 'polite');

  screen.unmount();
  await launch(services);
  expectRounds(2);
});

test('a row draws its number first, and its line a frame later', async () => {
  await openTracker();
  await press('Add a row');
  expectRounds(1);
  expect(screen.getByText('Now: round 1')).toBeOnTheScreen();
  await nextFrame();
  expect(screen.getByText('Now: round 2')).toBeOnTheScreen();
});

test('a dialog has the latest count even within that frame, and lowers a raised keyboard', async () => {
  await openTracker();
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await press('Add a row');
  await press('Edit counts');
  expect(screen.getByLabelText('Rows done')).toHaveDisplayValue('1');
  expect(dismiss).toHaveBeenCalledTimes(1);
  Keyboard.isVisible.mockRestore();
});

test('the click and the buzz each have a switch', async () => {
  await openTracker(({settings}) => settings.set(counterSwitches, {click: false, haptics: false}));
  await press('Add a row');
  expectRounds(1);
  expect(trigger).not.toHaveBeenCalled();
  expect(createAudioPlayer).not.toHaveBeenCalled();
});

test('only the background pauses, without a stamp, and it lets the screen sleep', async () => {
  const {stored} = await openTracker();
  const {updatedAt} = stored();
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  await setAppState('inactive');
  expect(stored().state).toBe('active');
  await setAppState('background');
  expect(stored()).toMatchObject({state: 'paused', updatedAt});
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  await setAppState('active');
  expect(stored()).toMatchObject({state: 'active', updatedAt});
});

test('a tap that cannot be saved is not shown as counted, and says why', async () => {
  const {services} = await openTracker();
  jest.spyOn(services.keyValues, 'set').mockImplementation(() => {
    throw new Error('No space left on device');
  });
  await press('Add a row');
  expectRounds(0);
  expect(trigger).not.toHaveBeenCalled();
  expect(screen.getByRole('alert')).toHaveTextContent(/space|full/);
});

test('a page-turner counts, and keeps the focus after an arrow on Android', async () => {
  await openTracker();
  await act(async () => useKeyEventListener.mock.lastCall[0]({key: 'ArrowRight'}));
  expectRounds(1);
  const {startListening} = useKeyEventListener.mock.results[0].value;
  expect(startListening).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('at 200% text on a small phone the round buttons move to the menu', async () => {
  resize({width: 320, height: 568, fontScale: 2});
  await openTracker();
  await press('Add a row');
  expect(screen.queryByRole('button', {name: 'Undo'})).toBeNull();
  await press('More');
  await press('Undo');
  expectRounds(0);
});

describe('voice', () => {
  test('counts a revised word once, on the device, and the user’s own words too', async () => {
    await openTracker(({settings}) =>
      settings.set(ownVoiceWords, {...ownVoiceWords.initial, row: ['onward']}),
    );
    await press('Count by voice');
    expect(recogniser.start).toHaveBeenCalledWith(
      expect.objectContaining({lang: OWN_LANGUAGE, requiresOnDeviceRecognition: true}),
    );
    for (const revision of ['next', 'text']) await say(revision);
    await say('Next', true);
    await say('onward', true);
    expectRounds(2);
  });

  test('listens again after a silence, and rests behind a dialog and in the background', async () => {
    await openTracker();
    await press('Count by voice');
    await act(async () => recogniser.emit('end'));
    await act(async () => jest.advanceTimersByTime(500));
    expect(recogniser.start).toHaveBeenCalledTimes(2);
    await press('Reset');
    await say('next', true);
    await press('Cancel');
    await setAppState('background');
    await say('next', true);
    expect(recogniser.abort).toHaveBeenCalledTimes(2);
    expectRounds(0);
  });

  test('never starts where the phone would fall back on a server', async () => {
    if (Platform.OS === 'android') jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);
    else recogniser.getSupportedLocales.mockResolvedValue({installedLocales: ['en-ZZ']});
    await openTracker();
    await press('Count by voice');
    expect(screen.getByText(/can’t recognise speech by itself/)).toBeOnTheScreen();
    expect(recogniser.start).not.toHaveBeenCalled();
  });

  test('asks for the microphone where it is refused', async () => {
    recogniser.requestMicrophonePermissionsAsync.mockResolvedValue({granted: false});
    await openTracker();
    await press('Count by voice');
    expect(screen.getByRole('button', {name: 'Open settings'})).toBeOnTheScreen();
  });
});
