import {CONVERSION_LIMITS} from '@loopling/contract';
import {getDocumentAsync} from 'expo-document-picker';
import {PickError} from '../PickError';

/** Null if the user picks nothing. */
export async function pickPdf() {
  const file = (await getDocumentAsync({type: 'application/pdf'})).assets?.[0];
  if (!file) return null;
  if ((file.size ?? 0) > CONVERSION_LIMITS.fileBytes) throw new PickError('file_too_large');
  return {uri: file.uri, name: file.name};
}
