import {
  FREE_USES,
  isPremium,
  type Guess,
  type IdentifyReply,
  type IdentifyRequest,
  type User,
} from '@loopling/contract';
import {RECIPES} from '@loopling/craft';
import {and, eq} from 'drizzle-orm';
import {lockUser} from '../account/queries';
import {users} from '../account/tables';
import {findReleased} from '../catalogue/queries';
import type {Context} from '../context';
import {transaction, type Queryable} from '../database/connection';
import {Refusal} from '../http/refusal';
import {mediaPath} from '../media/files';
import {releaseMedia} from '../media/lifetime';
import {findMedia} from '../media/store';
import type {Candidate} from './recogniser';
import {identifications} from './tables';

async function guessOf({db}: Context, {stitch, confidence}: Candidate): Promise<Guess> {
  const tutorial = await findReleased<{id: string}>(db, 'videos', `stitch-${stitch}`);
  return {stitch, craft: RECIPES[stitch].craft, confidence, tutorialVideoId: tutorial?.id ?? null};
}

/** A use is charged in the transaction that stores its result, and a stored result is free. */
export async function identify(
  context: Context,
  userId: string,
  request: IdentifyRequest,
): Promise<IdentifyReply> {
  const {db, recogniser, mediaDir} = context;
  const {imageKey, id = imageKey} = request;

  /** Gives the earlier result if there is one; else, if a use is left, that of `work`. */
  const withUse = <Result>(work: (tx: Queryable, user: User) => Promise<Result>) =>
    transaction(db, async tx => {
      const user = await lockUser(tx, userId);
      const [earlier] = await tx
        .select()
        .from(identifications)
        .where(and(eq(identifications.userId, userId), eq(identifications.id, id)));
      if (earlier) return {...earlier.result, identifyUsed: user.identifyUsed};
      if (user.identifyUsed >= FREE_USES.identify && !isPremium(user, context.clock())) {
        throw new Refusal('identifications_used_up', 'The free identification is used.');
      }
      return work(tx, user);
    });

  try {
    const earlier = await withUse(async () => null);
    if (earlier) return earlier;
    const [photo] = (await findMedia(db, userId, [imageKey])) ?? [];
    if (!photo) throw new Refusal('not_found', 'The upload is missing.');
    const candidates = await recogniser.recognise(mediaPath(mediaDir, photo.file));
    const [best, ...runnersUp] = await Promise.all(candidates.map(each => guessOf(context, each)));
    const result = {...best!, runnersUp};

    return await withUse(async (tx, user) => {
      const identifyUsed = user.identifyUsed + 1;
      await tx.insert(identifications).values({userId, id, request, result});
      await tx.update(users).set({identifyUsed}).where(eq(users.id, userId));
      return {...result, identifyUsed};
    });
  } finally {
    await releaseMedia(context, {userId, mediaKeys: [imageKey]});
  }
}
