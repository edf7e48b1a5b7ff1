import sharp from 'sharp';

const PAGE = {width: 1654, height: 2339, margin: 160, gutter: 70, dpi: 200};

const escaped = (line: string) => line.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

function markupOf(line: string) {
  const [, marks = '', words] = /^(?:(#+) )?(.*)$/.exec(escaped(line));
  return marks
    ? `\n<span weight="bold" size="${marks === '#' ? 190 : 140}%">${words}</span>`
    : words;
}

/** A PNG of an A4 page with the given lines. `# ` marks the title and `## ` a heading. */
export async function printPage(lines: string[], {font = 'sans 11', columns = 1} = {}) {
  const width = Math.floor((PAGE.width - 2 * PAGE.margin - (columns - 1) * PAGE.gutter) / columns);
  const each = Math.ceil(lines.length / columns);
  const layers = Array.from({length: columns}, (_, column) => {
    const text = lines
      .slice(column * each, (column + 1) * each)
      .map(markupOf)
      .join('\n');
    return {
      input: {text: {text, font, width, dpi: PAGE.dpi, spacing: 6, rgba: true}},
      left: PAGE.margin + column * (width + PAGE.gutter),
      top: PAGE.margin,
    };
  });
  return sharp({create: {width: PAGE.width, height: PAGE.height, channels: 3, background: 'white'}})
    .composite(layers)
    .png({compressionLevel: 1})
    .toBuffer();
}

/** A page as a phone sends it: on a table, tilted, half in shadow, soft, grainy, 1600 px, JPEG. */
export async function photograph(page: Buffer, {tilt = 5, shadow = 0.5} = {}) {
  const lying = await sharp(page)
    .rotate(tilt, {background: '#6b5a48'})
    .png({compressionLevel: 1})
    .toBuffer();
  const {data, info} = await sharp(lying)
    .removeAlpha()
    .resize(1600, 1600, {fit: 'inside'})
    .blur(0.6)
    .raw()
    .toBuffer({resolveWithObject: true});
  let seed = 1;
  data.forEach((value, i) => {
    const across = ((i / 3) % info.width) / info.width + (0.4 * i) / data.length;
    const light = 1 - shadow / (1 + Math.exp(25 * (0.55 - across)));
    seed = (seed * 48271) % 2147483647;
    data[i] = (30 + 0.8 * value) * light + (seed % 11) - 5;
  });
  return sharp(data, {raw: {width: info.width, height: info.height, channels: 3}})
    .jpeg({quality: 80})
    .toBuffer();
}
