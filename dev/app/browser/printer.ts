import type {Printer} from '@services/services';

const FRAME = 'printed-page';

/** The browser's own dialog, which prints and also saves a PDF. */
const openPrintDialog: Printer['print'] = ({html}) =>
  new Promise(resolve => {
    document.getElementById(FRAME)?.remove();
    const frame = Object.assign(document.createElement('iframe'), {
      id: FRAME,
      hidden: true,
      srcdoc: html,
    });
    frame.onload = () => resolve(frame.contentWindow?.print());
    document.body.append(frame);
  });

export const browserPrinter: Printer = {print: openPrintDialog, share: openPrintDialog};
