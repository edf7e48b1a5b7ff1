import {PAGE_MARGIN} from '@utils/print/styles';
import {File} from 'expo-file-system';
import {printAsync, printToFileAsync} from 'expo-print';
import type {Printer} from '../services';
import {deviceSharing} from './sharing';

const A4 = {width: 595, height: 842};
const LETTER = {width: 612, height: 792};
const USES_LETTER = /-(US|CA|MX|PH)\b/;
const NAME_LETTERS = 60;

async function pdfOf(html: string) {
  const {locale} = new Intl.DateTimeFormat().resolvedOptions();
  const {uri} = await printToFileAsync({
    html,
    ...(USES_LETTER.test(locale) ? LETTER : A4),
    margins: {top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN},
    // Android would otherwise scale the page's text by the phone's font size.
    textZoom: 100,
  });
  return new File(uri);
}

const fileNameOf = (title: string) =>
  [...title.replace(/[^\p{L}\p{M}\p{N}'’&()-]+/gu, ' ')].slice(0, NAME_LETTERS).join('').trim();

export const devicePrinter: Printer = {
  async print({html}) {
    // The file is left for the system to clear: Android reads it after this call has returned.
    const {uri} = await pdfOf(html);
    await printAsync({uri}).catch((error: {code?: string}) => {
      const cancelledOnIos = error.code === 'ERR_PRINT_INCOMPLETE';
      if (!cancelledOnIos) throw error;
    });
  },
  async share({title, html}) {
    const pdf = await pdfOf(html);
    const content = await pdf.bytes();
    pdf.delete();
    const name = `${fileNameOf(title) || 'Loopling'}.pdf`;
    await deviceSharing.share({name, mimeType: 'application/pdf', content});
  },
};
