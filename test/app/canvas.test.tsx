import {plainChart} from '@loopling/craft';
import {createDesign} from '@storage/designs';
import {lastScreensSetting} from '@storage/lastScreens';
import {openStorage} from '@storage/openStorage';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import Svg from 'react-native-svg';
import {createApp} from '../../App';
import {makerWith} from '../support/projects';
import {MOUSE, patternFrom} from '../support/samplePatterns';

const press = name => act(async () => fireEvent.press(screen.getByRole('button', {name})));
const wait = milliseconds => act(async () => jest.advanceTimersByTimeAsync(milliseconds));

test('the largest chart is drawn in small pictures, and saves itself after ten seconds', async () => {
  jest.useFakeTimers();
  Dimensions.set({window: {width: 390, height: 844, scale: 3, fontScale: 1}});
  const {store, services} = makerWith(patternFrom(MOUSE));
  const shape = {craft: 'knit', worked: 'flat', yarns: ['#ffffff'], width: 200, height: 200};
  createDesign(store, {id: 'throw', title: 'Throw', notes: '', chart: plainChart(shape)}, {});
  store.settings.set(lastScreensSetting, {
    index: 1,
    routes: [{name: 'Tabs'}, {name: 'Canvas', params: {designId: 'throw'}}],
  });
  const App = createApp(services);
  render(<App />);
  const board = await screen.findByRole('img', {name: 'Chart, 200 wide and 200 high'});
  fireEvent(board, 'layout', {nativeEvent: {layout: {width: 390, height: 560}}});
  await wait(100);
  const tiles = board.findAllByType(Svg).map(({props}) => Math.max(props.width, props.height));
  expect(Math.max(...tiles)).toBe(256);
  expect(tiles.length).toBeLessThanOrEqual(12);

  await press(/^Row 1/);
  fireEvent.changeText(screen.getByDisplayValue('knit'), '*k1, p1; rep from * to end');
  await press('Draw it');
  const firstRow = () => openStorage(services).storeOf(null).get('design', 'throw').cells[0];
  expect(firstRow()).toEqual(['k*200']);
  await wait(10_000);
  expect(firstRow()).toEqual(['p k*100']);
});
