import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Resvg } from '@resvg/resvg-js';

const ASSETS_DIRECTORY = 'mobile/assets';
/** The width and height of the viewBox of logo.svg. */
const LOGO_SIZE = 200;
const LOGO_STAR_COLOR = '#2A7D4F';
/** Equal to `android.adaptiveIcon.backgroundColor` in app.json. */
const ICON_BACKGROUND_COLOR = '#0D3B26';

interface IconOptions {
  shapes: string;
  sizePx: number;
  /** The width of the logo as a fraction of `sizePx`. */
  logoScale: number;
  background?: string;
}

function writeIcon(fileName: string, { shapes, sizePx, logoScale, background }: IconOptions): void {
  const canvasSize = LOGO_SIZE / logoScale;
  const origin = (LOGO_SIZE - canvasSize) / 2;
  const viewBox = [origin, origin, canvasSize, canvasSize].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${shapes}</svg>`;
  const image = new Resvg(svg, { background, fitTo: { mode: 'width', value: sizePx } }).render();
  writeFileSync(join(ASSETS_DIRECTORY, fileName), image.asPng());
}

/** Returns a white star with the seedling cut out: Android reads only the alpha channel. */
function createSilhouette(shapes: string): string {
  const maskShapes = shapes.replaceAll(/#[0-9A-F]{6}/g, color =>
    color === LOGO_STAR_COLOR ? 'white' : 'black',
  );
  return `<mask id="star">${maskShapes}</mask>
    <rect width="${LOGO_SIZE}" height="${LOGO_SIZE}" fill="white" mask="url(#star)"/>`;
}

const logoSvg = readFileSync(join(ASSETS_DIRECTORY, 'logo.svg'), 'utf8');
const logo = logoSvg.replaceAll(/<\/?svg[^>]*>/g, '');
const silhouette = createSilhouette(logo);

writeIcon('icon.png', {
  shapes: logo,
  sizePx: 1024,
  logoScale: 0.86,
  background: ICON_BACKGROUND_COLOR,
});
// A launcher may mask everything outside the central 66 dp of an adaptive icon's 108 dp.
writeIcon('adaptive-icon.png', { shapes: logo, sizePx: 1024, logoScale: 0.58 });
writeIcon('monochrome-icon.png', { shapes: silhouette, sizePx: 1024, logoScale: 0.58 });
writeIcon('notification-icon.png', { shapes: silhouette, sizePx: 96, logoScale: 1.1 });
writeIcon('splash-icon.png', { shapes: logo, sizePx: 1024, logoScale: 1 });
console.log(`Wrote the icons to ${ASSETS_DIRECTORY}.`);
