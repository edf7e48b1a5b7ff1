import type {Theme} from './theme';

interface ToneColours {
  fill: string;
  /** The colour of text and icons on that fill. */
  on(theme: Theme): string;
}

/** A control's fill together with what stays readable on it. */
export const TONES = {
  primary: {fill: 'bg-dye-400', on: theme => theme.dye[950]},
  accent: {fill: 'bg-dye-300', on: theme => theme.dye[950]},
  soft: {fill: 'bg-dye-200', on: theme => theme.dye[950]},
  faint: {fill: 'bg-dye-100', on: theme => theme.dye[950]},
  surface: {fill: 'border border-line bg-surface', on: theme => theme.ink},
  plain: {fill: 'bg-transparent', on: theme => theme.dye[700]},
  danger: {fill: 'bg-dangerSoft', on: theme => theme.danger},
  success: {fill: 'bg-successSoft', on: theme => theme.success},
  premium: {fill: 'bg-premiumSoft', on: theme => theme.premium},
} satisfies Record<string, ToneColours>;

export type Tone = keyof typeof TONES;
