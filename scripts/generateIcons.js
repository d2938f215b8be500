const path = require('node:path');
const sharp = require('sharp');

const PROJECT_ROOT = path.join(__dirname, '..');
const RING_CLOSED_FRACTION = 0.76;

// Shapes use a 100 × 100 view box.
function drawBackground(cornerRadius) {
  return `
    <linearGradient id="brand" x2="1" y2="1">
      <stop stop-color="#2563eb" />
      <stop offset="1" stop-color="#1e3a8a" />
    </linearGradient>
    <rect width="100" height="100" rx="${cornerRadius}" fill="url(#brand)" />`;
}

function drawRing(radius) {
  const circumference = 2 * Math.PI * radius;
  const dashArray = `${circumference * RING_CLOSED_FRACTION} ${circumference}`;
  return `
    <g fill="none" stroke="#fff" stroke-width="${radius * 0.42}" transform="rotate(-90 50 50)">
      <circle cx="50" cy="50" r="${radius}" stroke-opacity="0.28" />
      <circle cx="50" cy="50" r="${radius}" stroke-linecap="round" stroke-dasharray="${dashArray}" />
    </g>`;
}

const ROUNDED_LOGO = drawBackground(26) + drawRing(26);
const ICONS = [
  { file: 'assets/icon.png', sizePx: 1024, shapes: drawBackground(0) + drawRing(26) },
  { file: 'assets/adaptive-icon-background.png', sizePx: 432, shapes: drawBackground(0) },
  // Android launchers show only the central two thirds of an adaptive icon.
  { file: 'assets/adaptive-icon-foreground.png', sizePx: 432, shapes: drawRing(17.5) },
  { file: 'assets/notification-icon.png', sizePx: 96, shapes: drawRing(36) },
  { file: 'assets/splash-icon.png', sizePx: 512, shapes: ROUNDED_LOGO },
  { file: 'dev/favicon.png', sizePx: 48, shapes: ROUNDED_LOGO },
];

async function generateIcons() {
  for (const { file, sizePx, shapes } of ICONS) {
    const svg = `<svg width="${sizePx}" height="${sizePx}" viewBox="0 0 100 100">${shapes}</svg>`;
    await sharp(Buffer.from(svg))
      .png({ compressionLevel: 9, adaptiveFiltering: true })
      .toFile(path.join(PROJECT_ROOT, file));
    console.log(file);
  }
}

generateIcons();
