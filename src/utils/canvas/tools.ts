import type {Shape} from '@loopling/craft';

/** What each tool draws, and the key that picks it. */
export const TOOLS = {
  pencil: {shape: 'freehand', key: 'KeyP'},
  eraser: {shape: 'freehand', key: 'KeyE'},
  fill: {shape: 'fill', key: 'KeyF'},
  line: {shape: 'line', key: 'KeyL'},
  rectangle: {shape: 'rectangle', key: 'KeyR'},
  select: {shape: null, key: 'KeyS'},
  pan: {shape: null, key: 'KeyH'},
} satisfies Record<string, {shape: Shape | null; key: string}>;

export type Tool = keyof typeof TOOLS;
export const TOOL_NAMES = Object.keys(TOOLS) as Tool[];

/** What buttons and keys can ask of a chart on the screen. */
export interface Lens {
  zoom(way: 1 | -1): void;
  scroll(right: number, down: number): void;
  showAll(): void;
}
