import {useTask} from '@hooks/common';
import {CONVERSION_LIMITS, type ConversionInput} from '@loopling/contract';
import {pickPdf} from '@services/converter/pickPdf';
import type {Source} from '@storage/conversions';
import {useState} from 'react';
import {usePhotoCapture} from './usePhotoCapture';

const NOTHING_PICKED = {uri: '', name: '', address: '', uris: [] as string[], text: ''};

type Picks = typeof NOTHING_PICKED & {input: ConversionInput};

function sourceOf({input, uri, name, address, uris, text}: Picks): Source | null {
  switch (input) {
    case 'pdf':
      return uri ? {input, uri, name} : null;
    case 'web':
      return address.trim() ? {input, address: address.trim()} : null;
    case 'photo':
      return uris.length > 0 ? {input, uris} : null;
    case 'text':
      return text.trim() ? {input, text} : null;
  }
}

/** The converter's four inputs. Each keeps what it holds while another is shown. */
export function useSourceForm(input: ConversionInput, earlier: Source | null) {
  const [picks, setPicks] = useState<Picks>({...NOTHING_PICKED, input, ...earlier});
  const change = (news: Partial<Picks> | null) => setPicks(before => ({...before, ...news}));
  const picking = useTask();
  const capture = usePhotoCapture({
    room: CONVERSION_LIMITS.pages - picks.uris.length,
    onPhoto: uri => setPicks(before => ({...before, uris: [...before.uris, uri]})),
  });

  function movePage(from: number, to: number) {
    const uris = [...picks.uris];
    uris.splice(to, 0, ...uris.splice(from, 1));
    change({uris});
  }

  return {
    ...picks,
    source: sourceOf(picks),
    /** Picking a file again is no trouble; typing or photographing again is. */
    tookEffort: picks.text.trim() !== '' || picks.uris.length > 0,
    change,
    choosePdf: () => picking.run(async () => change(await pickPdf())),
    pdfError: picking.error,
    capture,
    movePage,
    removePage: (at: number) => change({uris: picks.uris.filter((_, each) => each !== at)}),
  };
}

export type SourceForm = ReturnType<typeof useSourceForm>;
