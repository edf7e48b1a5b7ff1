import {EventEmitter} from 'node:events';

/** In place of expo-video's player. As on iOS, setting its rate starts it. */
export class ScriptedPlayer {
  private events = new EventEmitter();
  private rate = 1;
  status = 'readyToPlay';
  currentTime = 0;
  playing = false;
  uri: string;

  constructor(uri = '') {
    this.uri = uri;
  }

  get playbackRate() {
    return this.rate;
  }

  set playbackRate(rate) {
    this.rate = rate;
    this.playing = true;
  }

  play() {
    this.playing = true;
  }

  pause() {
    this.playing = false;
  }

  addListener(name, listener) {
    this.events.on(name, listener);
    return {remove: () => this.events.off(name, listener)};
  }

  emit(name, event?) {
    this.events.emit(name, event);
  }

  report(currentTime: number) {
    this.currentTime = currentTime;
    this.emit('timeUpdate', {currentTime});
  }
}
