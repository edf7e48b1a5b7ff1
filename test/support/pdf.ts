import {buffer} from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

export const BALL_PATTERN = [
  '# Pocket Ball',
  '## Materials',
  'Worsted weight cotton, 10 g',
  '4 mm crochet hook',
  '## Ball',
  'Rnd 1: 6 sc in a magic ring (6)',
  'Rnd 2: inc in each st around (12)',
  'Rnd 3: (sc, inc) 6 times (18)',
  'Rnds 4-6: sc in each st around (18)',
  'Rnd 7: (sc, dec) 6 times (12)',
  'Stuff the ball firmly.',
  'Rnd 8: dec 6 times (6)',
  'Fasten off and close the hole.',
];

const A4 = {width: 595, height: 842};
const MARGIN = 56;
const GUTTER = 20;

/** A PDF of whatever `draw` puts on a PDFKit document, which starts with one A4 page. */
export function drawPdf(draw, options = {}): Promise<Buffer> {
  const document = new PDFDocument({size: 'A4', margin: 0, ...options});
  draw(document.fontSize(11));
  document.end();
  return buffer(document);
}

interface PdfOptions {
  password?: string;
  /** A JPEG or PNG for the top of the first page. */
  photo?: Buffer;
  columns?: number;
  /** Printed on every page, beside its number. */
  footer?: string;
}

/** A PDF with the given lines on each page. `# ` marks the title and `## ` a heading. */
export function makePdf(
  pages: string[][],
  {password, photo, columns = 1, footer}: PdfOptions = {},
) {
  const width = (A4.width - 2 * MARGIN - (columns - 1) * GUTTER) / columns;

  function drawColumn(document, lines: string[], x: number, top: number) {
    document.y = top;
    for (const line of lines) {
      const [, marks = '', words] = /^(?:(#+) )?(.*)$/.exec(line);
      document.font(marks ? 'Helvetica-Bold' : 'Helvetica').fontSize([11, 22, 14][marks.length]);
      document.text(words || ' ', x, document.y + (marks ? 10 : 0), {width, lineGap: 2});
    }
  }

  return drawPdf(
    document =>
      pages.forEach((lines, page) => {
        if (page > 0) document.addPage();
        const hasPhoto = photo && page === 0;
        if (hasPhoto) document.image(photo, MARGIN, MARGIN, {fit: [300, 220]});
        const each = Math.ceil(lines.length / columns);
        for (let column = 0; column < columns; column++) {
          const own = lines.slice(column * each, (column + 1) * each);
          drawColumn(
            document,
            own,
            MARGIN + column * (width + GUTTER),
            MARGIN + (hasPhoto ? 230 : 0),
          );
        }
        if (!footer) return;
        document
          .font('Helvetica')
          .fontSize(8)
          .text(footer, MARGIN, A4.height - 30);
        document.text(`${page + 1}`, A4.width - MARGIN, A4.height - 30);
      }),
    {userPassword: password},
  );
}
