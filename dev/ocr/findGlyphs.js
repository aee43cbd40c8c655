const MIN_GLYPH_SIDE = 8;
const MAX_GLYPH_SIDE = 160;
const MIN_GLYPH_COUNT = 8;

/** Text is sideways when this share of its glyphs have their nearest neighbour above or below. */
const SIDEWAYS_SHARE = 0.65;
const MAX_SAMPLE_COUNT = 400;

function isGlyph({ width, height }) {
  const longerSide = Math.max(width, height);
  const shorterSide = Math.min(width, height);
  return shorterSide >= MIN_GLYPH_SIDE && longerSide <= MAX_GLYPH_SIDE;
}

function hasVerticalNeighbour(glyph, glyphs) {
  let nearest = { distance: Infinity, isVertical: false };
  for (const other of glyphs) {
    const dx = Math.abs(other.x - glyph.x);
    const dy = Math.abs(other.y - glyph.y);
    if (other !== glyph && dx + dy < nearest.distance) {
      nearest = { distance: dx + dy, isVertical: dy > dx };
    }
  }
  return nearest.isVertical;
}

function isSideways(glyphs) {
  const sampleStep = Math.ceil(glyphs.length / MAX_SAMPLE_COUNT);
  const samples = glyphs.filter((_, index) => index % sampleStep === 0);
  const verticalSamples = samples.filter((glyph) => hasVerticalNeighbour(glyph, glyphs));
  return verticalSamples.length > SIDEWAYS_SHARE * samples.length;
}

/** Returns the components of glyph size, or null when they form no horizontal text. */
export function findGlyphs(components) {
  const glyphs = components.filter(isGlyph);
  return glyphs.length < MIN_GLYPH_COUNT || isSideways(glyphs) ? null : glyphs;
}
