import {z} from 'zod';

export const CLIP_FORMAT = {width: 640, height: 480, fps: 20} as const;
export const CLIP_ANGLES = ['front', 'side', 'close'] as const;
export type ClipAngle = (typeof CLIP_ANGLES)[number];

const MIRRORED: Record<string, string> = {
  left: 'right',
  right: 'left',
  Left: 'Right',
  Right: 'Left',
  clockwise: 'anticlockwise',
  anticlockwise: 'clockwise',
};
const HANDED_WORD = new RegExp(`\\{(${Object.keys(MIRRORED).join('|')})\\}`, 'g');
// The fabric's right side is the same side in either hand.
const UNMARKED = /[{}]|\b(left|right(?! side)|(anti)?clockwise)\b/i;

/** Words that a mirror changes are written in braces, as in "from {right} to {left}". */
export const forHand = (text: string, hand: 'left' | 'right') =>
  text.replace(HANDED_WORD, (_, word: string) => (hand === 'left' ? MIRRORED[word]! : word));

const words = z
  .string()
  .min(1)
  .refine(text => !UNMARKED.test(text.replace(HANDED_WORD, '')), {
    error: ({input}) => `Put braces round the words that a mirror changes: ${String(input)}`,
  });
const seconds = z.number().nonnegative();

const takeSchema = z.object({
  frames: z.int().positive(),
  duration: seconds,
  cues: z.array(z.object({start: seconds, end: seconds, text: words})).min(1),
  chapters: z.array(z.object({start: seconds, label: words})).min(1),
});

/** The `clip.json` in a clip's folder. */
export const clipSchema = z.object({
  id: z.string().regex(/^[a-z0-9-]+$/),
  title: words,
  craft: z.enum(['crochet', 'knit', 'both']),
  summary: words,
  legend: z.array(z.object({colour: z.string().regex(/^#[0-9a-f]{6}$/), label: words})),
  takes: z.object({slow: takeSchema, quick: takeSchema.optional()}),
});

export type Clip = z.infer<typeof clipSchema>;
export type ClipTake = z.infer<typeof takeSchema>;
export type TakeName = keyof Clip['takes'];

export const clipFileName = (take: TakeName, angle: ClipAngle) => `${take}-${angle}.mp4`;
