import sharp from 'sharp';
import {ConversionError} from '../errors';
import {greatest} from '../layout/lists';
import {areaOf, type Box} from './boxes';
import {memory, OUT, outInteger, pdfium} from './pdfium';
import {sceneOf} from './scene';

const WHITE = 0xffffffff;
const WITH_ANNOTATIONS = 0x01;
const AS_RGBA = 0x10;
/** Of the page. A smaller picture is a logo or an icon. */
const LEAST_COVER_SHARE = 0.025;

interface Size {
  width: number;
  height: number;
}

function sizeAt(page: number, longEdge: number): Size {
  const [width, height] = [pdfium.FPDF_GetPageWidthF(page), pdfium.FPDF_GetPageHeightF(page)];
  const scale = longEdge / Math.max(width, height);
  return {width: Math.ceil(width * scale), height: Math.ceil(height * scale)};
}

/** Draws the part of the page that `area` covers when the whole has the given size in pixels. */
function draw(page: number, whole: Size, area: Box) {
  const [width, height] = [area.x1 - area.x0, area.y1 - area.y0];
  const bitmap = pdfium.FPDFBitmap_Create(width, height, 0);
  if (!bitmap) throw new ConversionError('file_damaged');
  try {
    const flags = WITH_ANNOTATIONS | AS_RGBA;
    pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
    pdfium.FPDF_RenderPageBitmap(
      bitmap,
      page,
      -area.x0,
      -area.y0,
      whole.width,
      whole.height,
      0,
      flags,
    );
    const start = pdfium.FPDFBitmap_GetBuffer(bitmap);
    const pixels = memory.HEAPU8.slice(start, start + 4 * width * height);
    return sharp(pixels, {raw: {width, height, channels: 4}}).removeAlpha();
  } finally {
    pdfium.FPDFBitmap_Destroy(bitmap);
  }
}

/** The size is fixed in pixels, so a poster needs no more memory than a postcard. */
export function drawPage(page: number, longEdge: number) {
  const whole = sizeAt(page, longEdge);
  return draw(page, whole, {x0: 0, y0: 0, x1: whole.width, y1: whole.height});
}

const longEdgeOf = ({x0, y0, x1, y1}: Box) => Math.max(x1 - x0, y1 - y0);

function inPixels(page: number, {width, height}: Size, box: Box): Box {
  pdfium.FPDF_PageToDevice(page, 0, 0, width, height, 0, box.x0, box.y0, OUT, OUT + 4);
  pdfium.FPDF_PageToDevice(page, 0, 0, width, height, 0, box.x1, box.y1, OUT + 8, OUT + 12);
  const xs = [outInteger(0), outInteger(2)];
  const ys = [outInteger(1), outInteger(3)];
  return {x0: Math.min(...xs), y0: Math.min(...ys), x1: Math.max(...xs), y1: Math.max(...ys)};
}

/** The page's main photo as it is shown, with its crop, mask and colour space applied. */
export function drawCoverPhoto(page: number, longEdge: number) {
  const scene = sceneOf(page);
  const shareOf = (box: Box) => areaOf(box) / areaOf(scene.box);
  const isBanner = (box: Box) => longEdgeOf(box) ** 2 > 3 * areaOf(box);
  const photos = scene.shapes
    .filter(({isImage, box}) => isImage && shareOf(box) > LEAST_COVER_SHARE && !isBanner(box))
    .map(shape => shape.box);
  // A picture that fills the page is a background if a sizeable one stands on it.
  const photo = greatest(photos, box => (shareOf(box) > 0.9 ? 0.1 : shareOf(box)));
  if (!photo) return null;
  const whole = sizeAt(page, (longEdge * longEdgeOf(scene.box)) / longEdgeOf(photo));
  return draw(page, whole, inPixels(page, whole, photo));
}
