import {conversionJobSchema, draftSchema, idSchema} from '@loopling/contract';
import type {FailureCode} from '@services/failures';
import {z} from 'zod';
import {unsavedEdits} from './patterns';
import {defineSetting, defineSettingById, type Settings} from './settings';

const sourceSchema = z.discriminatedUnion('input', [
  z.object({input: z.literal('pdf'), uri: z.string(), name: z.string()}),
  z.object({input: z.literal('web'), address: z.string()}),
  z.object({input: z.literal('photo'), uris: z.array(z.string())}),
  z.object({input: z.literal('text'), text: z.string()}),
]);
/** What the user picked. */
export type Source = z.infer<typeof sourceSchema>;

const conversionSchema = conversionJobSchema.pick({input: true, progress: true}).extend({
  /** The pattern is saved under this id, so saving twice saves once. */
  id: idSchema,
  /** The server's job. It is kept while the job may have succeeded, so that a retry is free. */
  jobId: idSchema.nullable(),
  /** The file's name or the address; empty for photos and text. */
  name: z.string(),
  /** The last two are kept only until the server has been told. */
  stage: z.enum(['sending', 'reading', 'review', 'saved', 'discarded']),
  failure: z.custom<FailureCode>(code => typeof code === 'string').nullable(),
});
export type Conversion = z.infer<typeof conversionSchema>;

export const conversionList = defineSetting({
  name: 'conversions',
  scope: 'account',
  schema: z.array(conversionSchema),
  initial: [],
});

export const conversionSource = defineSettingById({
  name: 'conversionSource',
  scope: 'account',
  schema: sourceSchema.nullable(),
  initial: null,
});

export const conversionDraft = defineSettingById({
  name: 'conversionDraft',
  scope: 'account',
  schema: draftSchema.nullable(),
  initial: null,
});

export const isOpen = ({stage}: Conversion) => stage !== 'saved' && stage !== 'discarded';

export const findConversion = (settings: Settings, id: string) =>
  settings.get(conversionList).find(conversion => conversion.id === id);

const allBut = (settings: Settings, id: string) =>
  settings.get(conversionList).filter(conversion => conversion.id !== id);

export function putConversion(settings: Settings, conversion: Conversion, source: Source) {
  settings.set(conversionSource(conversion.id), source);
  settings.set(conversionList, [conversion, ...allBut(settings, conversion.id)]);
}

export function updateConversion(settings: Settings, id: string, news: Partial<Conversion>) {
  settings.set(
    conversionList,
    settings.get(conversionList).map(each => (each.id === id ? {...each, ...news} : each)),
  );
}

export function removeConversion(settings: Settings, id: string) {
  for (const part of [conversionSource, conversionDraft]) settings.reset(part(id));
  settings.set(conversionList, allBut(settings, id));
}

export function closeConversion(settings: Settings, id: string, stage: 'saved' | 'discarded') {
  updateConversion(settings, id, {stage, failure: null});
  settings.reset(unsavedEdits(id));
}

/** On signing in, a guest's drafts join those that the account left on this phone. */
export function adoptConversions(guest: Settings, account: Settings) {
  const adopted = guest.get(conversionList).filter(({id}) => !findConversion(account, id));
  if (adopted.length > 0) account.set(conversionList, [...adopted, ...account.get(conversionList)]);
  guest.reset(conversionList);
}
