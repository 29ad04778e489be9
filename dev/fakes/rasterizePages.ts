import { createElement } from './createElement';

interface Size {
  width: number;
  height: number;
}

const CSS_PIXELS_PER_POINT = 96 / 72;
const RASTER_SCALE = 1.5;
const JPEG_QUALITY = 0.8;

/** Characters that HTML accepts but that make an SVG image malformed. */
const INVALID_XML_CHARACTERS = /[^\t\n\r\u0020-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** Paginates `html` and returns one JPEG data URL per page. `contentSize` is in points. */
export async function rasterizePages(html: string, contentSize: Size): Promise<string[]> {
  const pageSize = {
    width: Math.round(contentSize.width * CSS_PIXELS_PER_POINT),
    height: Math.round(contentSize.height * CSS_PIXELS_PER_POINT),
  };
  const { markup, pageCount } = await layOutColumns(html, pageSize);
  const image = await createImage(markup, { ...pageSize, width: pageSize.width * pageCount });
  return Array.from({ length: pageCount }, (_, pageIndex) => drawPage(image, pageIndex, pageSize));
}

/** CSS columns fragment content by the same rules as pages, so each column is one page. */
async function layOutColumns(
  html: string,
  { width, height }: Size,
): Promise<{ markup: string; pageCount: number }> {
  const frame = createElement('iframe', { srcdoc: html, ariaHidden: 'true' });
  frame.sandbox.add('allow-same-origin');
  frame.style.cssText = `position: fixed; visibility: hidden; width: ${width}px`;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  const { body, documentElement } = frame.contentDocument!;
  body.style.cssText = `margin: 0; padding: 0; width: ${width}px; height: ${height}px;
    column-width: ${width}px; column-gap: 0; column-fill: auto`;
  const pageCount = Math.round(body.scrollWidth / width);
  const markup = new XMLSerializer().serializeToString(documentElement);
  frame.remove();
  return { markup, pageCount };
}

async function createImage(markup: string, { width, height }: Size): Promise<HTMLImageElement> {
  const svg =
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">` +
    `<foreignObject width="100%" height="100%">${markup}</foreignObject></svg>`;
  const validSvg = svg.replace(INVALID_XML_CHARACTERS, '\uFFFD');
  const image = createElement('img', { src: `data:image/svg+xml,${encodeURIComponent(validSvg)}` });
  await image.decode();
  return image;
}

function drawPage(image: HTMLImageElement, pageIndex: number, { width, height }: Size): string {
  const canvas = createElement('canvas', {
    width: width * RASTER_SCALE,
    height: height * RASTER_SCALE,
  });
  const context = canvas.getContext('2d')!;
  context.scale(RASTER_SCALE, RASTER_SCALE);
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(image, -pageIndex * width, 0);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}
