import sharp from 'sharp';

const GAP = 6;
const CAPTION = 20;

const asText = (label: string) => label.replace(/[<>&]/g, mark => `&#${mark.charCodeAt(0)};`);

/** Pictures in a labelled grid, as a JPEG. */
export async function contactSheet(
  pictures: readonly {image: Buffer; label: string}[],
  {columns = 5, cell = 320} = {},
) {
  const across = Math.max(1, Math.min(columns, pictures.length));
  const width = across * (cell + GAP) + GAP;
  const height = Math.ceil(pictures.length / across) * (cell + CAPTION) + GAP;
  const cells = await Promise.all(
    pictures.map(async ({image}, index) => ({
      input: await sharp(image).resize(cell, cell).removeAlpha().raw().toBuffer(),
      raw: {width: cell, height: cell, channels: 3 as const},
      left: GAP + (index % across) * (cell + GAP),
      top: GAP + Math.floor(index / across) * (cell + CAPTION),
    })),
  );
  const captions = cells.map(
    ({left, top}, index) =>
      `<text x="${left}" y="${top + cell + 15}">${asText(pictures[index]!.label)}</text>`,
  );
  const lettering = `<svg width="${width}" height="${height}" font-family="sans-serif" font-size="15">${captions.join('')}</svg>`;
  return sharp({create: {width, height, channels: 3, background: 'white'}})
    .composite([...cells, {input: Buffer.from(lettering), left: 0, top: 0}])
    .jpeg({quality: 86})
    .toBuffer();
}
