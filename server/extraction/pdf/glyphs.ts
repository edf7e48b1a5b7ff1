import {transform} from './boxes';
import {UNNAMED} from './ligatures';
import {
  OUT,
  OUT_BYTES,
  outDouble,
  outFloat,
  outMatrix,
  outText,
  pdfium,
  type Matrix,
} from './pdfium';
import {isShown, type Scene} from './scene';

/** From the page's space to left-to-right, top-to-bottom, for text at each quarter turn. */
export const READING_FRAMES: readonly Matrix[] = [
  [1, 0, 0, -1, 0, 0],
  [0, 1, 1, 0, 0, 0],
  [-1, 0, 0, 1, 0, 0],
  [0, -1, -1, 0, 0, 0],
];

/** In quarter turns. Text at a steeper slant is a watermark. */
const GREATEST_SLANT = 0.15;
const BOLD_FONT = /bold|black|heavy|demi|-(?:bd|blk|hv|sb)|cmbx|sfbx/i;
const PICTURE_FONT = /wingdings|webdings|dingbats/i;
/** PDFium's mark for a hyphen that ends a line. */
const LINE_END_HYPHEN = 2;
const SPACE = 0x20;

interface Style {
  frame: Matrix;
  baseline: number;
  size: number;
  bold: boolean;
  isPicture: boolean;
}

export interface Glyph {
  text: string;
  left: number;
  right: number;
  style: Style;
  /** Many files store no spaces and only leave gaps, at which PDFium suspects one. */
  spaceBefore: 'stored' | 'suspected' | null;
}

function styleAt(textPage: number, index: number, fontName: string): Style | null {
  pdfium.FPDFText_GetMatrix(textPage, index, OUT);
  const [a, b, c, d] = outMatrix();
  const fontSize = pdfium.FPDFText_GetFontSize(textPage, index);
  const turns = Math.atan2(b * fontSize, a * fontSize) / (Math.PI / 2);
  const frame = READING_FRAMES.at(Math.round(turns));
  const size = Math.abs((fontSize * (a * d - b * c)) / Math.hypot(a, b));
  if (!frame || !(size > 1) || Math.abs(turns - Math.round(turns)) > GREATEST_SLANT) return null;
  pdfium.FPDFText_GetCharOrigin(textPage, index, OUT, OUT + 8);
  const baseline = frame[1] * outDouble(0) + frame[3] * outDouble(1);
  return {
    frame,
    baseline,
    size,
    bold: BOLD_FONT.test(fontName),
    isPicture: PICTURE_FONT.test(fontName),
  };
}

const isSpace = (code: number) =>
  (code <= SPACE || code > 0x7e) && /\s/.test(String.fromCharCode(code));

function textOf(code: number, style: Style) {
  if (code === LINE_END_HYPHEN) return '-';
  if (style.isPicture) return '•';
  return code < SPACE || code > 0x10ffff ? UNNAMED : String.fromCodePoint(code);
}

/** The glyphs that a person sees on a page, in the order in which the file stores them. */
export function glyphsOf(page: number, scene: Scene): Glyph[] {
  const textPage = pdfium.FPDFText_LoadPage(page);
  const fontNames = new Map<number, string>();

  function fontNameOf(object: number) {
    const font = pdfium.FPDFTextObj_GetFont(object);
    const name =
      fontNames.get(font) ?? outText(pdfium.FPDFFont_GetBaseFontName(font, OUT, OUT_BYTES), 'utf8');
    fontNames.set(font, name);
    return name;
  }

  try {
    const glyphs: Glyph[] = [];
    const count = pdfium.FPDFText_CountChars(textPage);
    let lastObject = 0;
    let style: Style | null = null;
    let spaceBefore: Glyph['spaceBefore'] = null;
    // Judged at the first glyph of each word.
    let shown: boolean | null = null;

    for (let index = 0; index < count; index++) {
      const code = pdfium.FPDFText_GetUnicode(textPage, index);
      if (isSpace(code)) {
        if (pdfium.FPDFText_IsGenerated(textPage, index) === 0) spaceBefore = 'stored';
        else if (code === SPACE) spaceBefore ??= 'suspected';
        shown = null;
        continue;
      }
      const object = pdfium.FPDFText_GetTextObject(textPage, index);
      if (object !== lastObject) {
        lastObject = object;
        style = styleAt(textPage, index, fontNameOf(object));
        shown = null;
      }
      if (!style) continue;
      pdfium.FPDFText_GetLooseCharBox(textPage, index, OUT);
      const box = {x0: outFloat(0), y1: outFloat(1), x1: outFloat(2), y0: outFloat(3)};
      shown ??= isShown(scene, object, (box.x0 + box.x1) / 2, (box.y0 + box.y1) / 2);
      if (!shown) continue;
      const {x0: left, x1: right} = transform(box, style.frame);
      glyphs.push({text: textOf(code, style), left, right, style, spaceBefore});
      spaceBefore = null;
    }
    return glyphs;
  } finally {
    pdfium.FPDFText_ClosePage(textPage);
  }
}
