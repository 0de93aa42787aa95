import branding from '../branding.json';
import { launchBrowser } from '../e2e/harness/browser';

const { accent, gradientStart, gradientEnd } = branding.colors;

// All shapes use a 1024 × 1024 coordinate system.
const DEFINITIONS = `
  <linearGradient id="background" x1="0.3" y1="0" x2="0.7" y2="1">
    <stop offset="0" stop-color="${accent}"/>
    <stop offset="0.55" stop-color="${gradientStart}"/>
    <stop offset="1" stop-color="${gradientEnd}"/>
  </linearGradient>
  <radialGradient id="glow">
    <stop offset="0" stop-color="#FFE2A8" stop-opacity="0.75"/>
    <stop offset="1" stop-color="#FFE2A8" stop-opacity="0"/>
  </radialGradient>
  <linearGradient id="beam" x1="0" y1="0" x2="0" y2="1">
    <stop offset="0" stop-color="#FFF1CF" stop-opacity="0.6"/>
    <stop offset="1" stop-color="#FFF1CF" stop-opacity="0"/>
  </linearGradient>`;

const BACKGROUND = '<rect width="1024" height="1024" fill="url(#background)"/>';
const ROUND_BACKGROUND = '<circle cx="512" cy="512" r="512" fill="url(#background)"/>';

const LIGHT = `
  <circle cx="512" cy="380" r="300" fill="url(#glow)"/>
  <path d="M384 356 H640 L812 660 H212 Z" fill="url(#beam)"/>`;

const LAMP = `
  <rect x="494" y="170" width="36" height="80" rx="18"/>
  <path d="M380 360 Q362 360 365 342 A149 140 0 0 1 659 342 Q662 360 644 360 Z"/>
  <path d="M462 380 H562 A50 48 0 0 1 462 380 Z"/>`;

const LEFT_PAGE = `
  <path d="M498 600 C436 540 346 524 262 536 Q244 539 244 557 V738 Q244 758 264 756
    C346 746 436 760 498 812 Z"/>
  <path d="M204 590 V776 Q204 800 228 797 C330 784 420 794 490 842" fill="none" stroke="#FFF"
    stroke-width="22" stroke-linecap="round"/>`;

const BOOK = `${LEFT_PAGE}<g transform="translate(1024) scale(-1 1)">${LEFT_PAGE}</g>`;
const SYMBOL = `<g fill="#FFF">${LAMP}${BOOK}</g>`;

function scaleShape(shape: string, factor: number): string {
  return `<g transform="translate(512 512) scale(${factor}) translate(-512 -512)">${shape}</g>`;
}

/** Keeps the symbol inside the circle of 66 dp that every Android launcher mask preserves. */
const ADAPTIVE_SCALE = 0.66;

const ICONS = [
  { name: 'icon', size: 1024, shape: BACKGROUND + LIGHT + SYMBOL },
  { name: 'adaptive-icon-background', size: 432, shape: BACKGROUND },
  {
    name: 'adaptive-icon-foreground',
    size: 432,
    shape: scaleShape(LIGHT + SYMBOL, ADAPTIVE_SCALE),
  },
  { name: 'adaptive-icon-monochrome', size: 432, shape: scaleShape(SYMBOL, ADAPTIVE_SCALE) },
  { name: 'logo', size: 256, shape: BACKGROUND + LIGHT + SYMBOL },
  { name: 'notification-icon', size: 96, shape: scaleShape(SYMBOL, 1.36) },
  { name: 'splash-icon', size: 640, shape: ROUND_BACKGROUND + scaleShape(LIGHT + SYMBOL, 0.9) },
];

async function drawIcons(): Promise<void> {
  const browser = await launchBrowser();
  const page = await browser.newPage();
  for (const { name, size, shape } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<body style="margin: 0"><svg viewBox="0 0 1024 1024" display="block">
        <defs>${DEFINITIONS}</defs>${shape}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
