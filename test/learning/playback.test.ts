import {createPlayback} from '@utils/player/playback';
import {expect, test} from 'vitest';
import {ScriptedPlayer} from '../support/scriptedPlayer';

const VIDEO = {durationSec: 60, chapters: [0, 20, 40].map(t => ({t, label: ''}))};

function viewing() {
  let now = 0;
  const timers = new Set<() => void>();
  const after = (_, action) => (timers.add(action), () => timers.delete(action));
  const playback = createPlayback(VIDEO, 0, {now: () => now, after});
  const player = new ScriptedPlayer();
  let played = 0;
  playback.onPlayed(({start, end}) => (played += end - start));
  const detach = playback.attach(player);
  function wait(seconds) {
    for (let tick = 0; tick < seconds * 10; tick++) {
      now += 100;
      player.report(player.currentTime + (player.playing ? player.playbackRate / 10 : 0));
    }
    for (const action of timers) if (timers.delete(action)) action();
  }
  return {playback, player, detach, wait, played: () => played};
}

test('play counts at any speed, and no seek, jump or NaN does', () => {
  const {playback, player, wait, played} = viewing();
  playback.setRate(2);
  expect(player.playing).toBe(false);
  playback.toggle();
  wait(3);
  for (let time = 6; time < 30; time += 0.1) {
    playback.seek(time);
    player.report(time);
  }
  playback.seek(NaN);
  player.emit('timeUpdate', {currentTime: NaN});
  wait(2);
  player.report(58);
  playback.pause();
  expect(played()).toBeCloseTo(10);
  expect(playback.state().time).toBe(58);
});

test('a report from before a seek does not undo it', () => {
  const {playback, player, wait} = viewing();
  playback.toggle();
  wait(2);
  playback.seek(45);
  player.emit('timeUpdate', {currentTime: 2.1});
  expect(playback.state().time).toBe(45);
});

test.each([true, false])('another player takes over the time and speed, playing: %s', playing => {
  const {playback, player, detach, wait} = viewing();
  playback.setRate(0.5);
  playback.seek(39);
  playback.toggle();
  wait(2);
  if (!playing) playback.pause();
  detach();
  const side = new ScriptedPlayer();
  playback.attach(side);
  expect([side.currentTime, side.playbackRate, side.playing, player.playing]).toEqual([
    expect.closeTo(40),
    0.5,
    playing,
    false,
  ]);
});

test('a loop stays in its chapter, and moves with a seek, to the last chapter too', () => {
  const {playback, player, wait} = viewing();
  playback.seek(38);
  playback.toggleLoop();
  playback.toggle();
  wait(5);
  expect(player.currentTime).toBeCloseTo(23, 0);
  playback.seek(59);
  player.emit('playToEnd');
  expect([player.currentTime, player.playing]).toEqual([40, true]);
});

test.each([
  ['loading', true],
  ['readyToPlay', false],
])('a player that stops by itself while %s leaves playing %s', (status, playing) => {
  const {playback, player, wait} = viewing();
  playback.toggle();
  Object.assign(player, {status, playing: false}).emit('playingChange', {isPlaying: false});
  wait(1);
  expect(playback.state().playing).toBe(playing);
});
