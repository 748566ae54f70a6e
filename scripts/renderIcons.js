// Renders the icons and the splash image from apps/mobile/assets/source.
import { createRequire } from 'node:module';
import { fileURLToPath, URL } from 'node:url';

// sharp is a dependency of the server, which has its own node_modules.
const sharp = createRequire(new URL('../apps/api/package.json', import.meta.url))('sharp');

const YELLOW = '#F4C20D';
const TRANSPARENT = '#00000000';

// Android crops an adaptive icon to a circle of 61% of its size, hence the margins.
const IMAGES = [
  { outputPath: 'mobile/assets/icon.png', sourceName: 'bib', size: 1024, isOpaque: true },
  { outputPath: 'mobile/assets/adaptive-icon.png', sourceName: 'bib', size: 1024, margin: 192 },
  { outputPath: 'mobile/assets/monochrome-icon.png', sourceName: 'silhouette', size: 1024, margin: 248 },
  { outputPath: 'mobile/assets/notification-icon.png', sourceName: 'silhouette', size: 96 },
  { outputPath: 'mobile/assets/splash.png', sourceName: 'bib', size: 1024 },
  { outputPath: 'api/public/static/icon.png', sourceName: 'bib', size: 192, isOpaque: true },
];

function resolveAppsPath(path) {
  return fileURLToPath(new URL(`../apps/${path}`, import.meta.url));
}

for (const { outputPath, sourceName, size, margin = 0, isOpaque = false } of IMAGES) {
  await sharp(resolveAppsPath(`mobile/assets/source/${sourceName}.svg`))
    .resize(size - 2 * margin)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: TRANSPARENT })
    .flatten(isOpaque && { background: YELLOW })
    .png({ compressionLevel: 9 })
    .toFile(resolveAppsPath(outputPath));
}
