// Renders the app icon, the Android adaptive icon and the splash image from the logo.
import sharp from 'sharp';
import { LOGO_SVG } from '../src/components/illustrations/logoSvg.js';
import { colors } from '../src/constants/theme.js';

const IMAGE_SIZE = 1024;

const IMAGES = [
  { path: 'assets/icon.png', logoSize: 760, background: colors.header },
  // A launcher can mask everything outside the central 61%.
  { path: 'assets/adaptive-icon.png', logoSize: 560, background: colors.transparent },
  { path: 'assets/splash.png', logoSize: IMAGE_SIZE, background: colors.transparent },
];

for (const { path, logoSize, background } of IMAGES) {
  const logo = await sharp(Buffer.from(LOGO_SVG)).resize(logoSize).toBuffer();
  await sharp({ create: { width: IMAGE_SIZE, height: IMAGE_SIZE, channels: 4, background } })
    .composite([{ input: logo }])
    .toFile(path);
}
