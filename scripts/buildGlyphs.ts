// `npm run generate:glyphs` writes mobile/src/data/glyphs.json from Phosphor Icons (MIT License).
// Phosphor's React Native package would bundle all six weights of each icon.
import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';

const OUTPUT_URL = new URL('../mobile/src/data/glyphs.json', import.meta.url);

const GLYPHS_BY_WEIGHT = {
  fill: [
    'bell',
    'book-open-text',
    'books',
    'calendar-dots',
    'check-circle',
    'clock',
    'cloud-slash',
    'compass',
    'download-simple',
    'drop',
    'envelope-simple',
    'eye',
    'eye-slash',
    'file-text',
    'fire',
    'fork-knife',
    'gear-six',
    'hand-heart',
    'heart',
    'house',
    'info',
    'lock-key',
    'map-pin',
    'map-trifold',
    'microphone',
    'moon-stars',
    'mosque',
    'path',
    'pause',
    'pencil-simple',
    'plant',
    'play',
    'scroll',
    'sliders-horizontal',
    'smiley',
    'sneaker',
    'squares-four',
    'star',
    'sun-horizon',
    'target',
    'trash',
    'users-three',
    'video-camera',
    'warning-circle',
  ],
  // The fill weight puts these line glyphs in a box or a wedge.
  bold: [
    'arrow-counter-clockwise',
    'caret-left',
    'caret-right',
    'check',
    'dots-three',
    'list-bullets',
    'magnifying-glass',
    'minus',
    'plus',
    'text-aa',
    'x',
  ],
};

function readGlyphPath(glyph: string, weight: string): string {
  const fileUrl = import.meta.resolve(`@phosphor-icons/core/${weight}/${glyph}-${weight}.svg`);
  const svg = readFileSync(new URL(fileUrl), 'utf8');
  const path = /^<svg[^>]*><path d="([^"]+)"\/><\/svg>$/.exec(svg.trim())?.[1];
  assert.ok(path, `Glyph "${glyph}" is not a single path`);
  return path;
}

/** Phosphor has no prayer beads. These are ten circles and a tassel on its 256-unit grid. */
function buildTasbihPath(): string {
  const beadPaths = Array.from({ length: 10 }, (_, index) => {
    const angle = (index * Math.PI) / 5;
    const center = `${(128 + 76 * Math.sin(angle)).toFixed(1)},${(102 + 76 * Math.cos(angle)).toFixed(1)}`;
    return `M${center}m-19,0a19,19,0,1,1,38,0a19,19,0,1,1-38,0Z`;
  });
  return `${beadPaths.join('')}M121,190h14l13,58h-40Z`;
}

const pathByGlyph = Object.fromEntries(
  Object.entries(GLYPHS_BY_WEIGHT).flatMap(([weight, glyphs]) =>
    glyphs.map(glyph => [glyph, readGlyphPath(glyph, weight)]),
  ),
);
pathByGlyph.tasbih = buildTasbihPath();
writeFileSync(OUTPUT_URL, `${JSON.stringify(pathByGlyph, null, 2)}\n`);
