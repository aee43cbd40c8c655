const FONT_FAMILIES = ['sans-serif', 'serif', 'system-ui', 'monospace', 'Anek Kannada'];
const PAPER_COLOURS = ['#fbfbf8', '#f5f1e4', '#eceff1', '#efe8d6'];
/** Class names in photo.css. */
const SURFACES = ['wood', 'cloth', 'floor'];
const ORIENTATIONS = [0, 90, 0, 0, 180, 0, 0, 270, 0];

const MAX_SKEW_DEGREES = 8;
const MAX_TILT_DEGREES = 12;
const MAX_SHADOW_OPACITY = 0.45;
const LEGIBLE_BLUR_SIGMAS = [0.4, 1.6];
const JPEG_QUALITIES = [40, 85];
const NOISE_AMPLITUDES = [3, 12];

/** Leaves the table recognizable as a table, and no digit readable. */
export const ILLEGIBLE_BLUR_SIGMA = 12;

/** A flat, sharp and evenly lit page. */
export const SCAN_CONDITIONS = {
  fontFamily: 'sans-serif',
  paperColour: '#ffffff',
  surface: 'scanner',
  skewDegrees: 0,
  pitchDegrees: 0,
  yawDegrees: 0,
  shadowDegrees: 0,
  shadowOpacity: 0,
};

/** Draws how a card is printed and photographed. `index` cycles through the orientations. */
export function drawConditions(random, index) {
  return {
    fontFamily: random.drawItem(FONT_FAMILIES),
    paperColour: random.drawItem(PAPER_COLOURS),
    surface: random.drawItem(SURFACES),
    skewDegrees: random.drawNumber(-MAX_SKEW_DEGREES, MAX_SKEW_DEGREES),
    pitchDegrees: random.drawNumber(-MAX_TILT_DEGREES, MAX_TILT_DEGREES),
    yawDegrees: random.drawNumber(-MAX_TILT_DEGREES, MAX_TILT_DEGREES),
    shadowDegrees: random.drawNumber(0, 360),
    shadowOpacity: random.drawNumber(0, MAX_SHADOW_OPACITY),
    orientationDegrees: ORIENTATIONS[index % ORIENTATIONS.length],
    blurSigma: random.drawNumber(...LEGIBLE_BLUR_SIGMAS),
    noiseAmplitude: random.drawInteger(...NOISE_AMPLITUDES),
    jpegQuality: random.drawInteger(...JPEG_QUALITIES),
  };
}
