// Draws the app's icons: a carrier standing in the gap between two TV channels. Run it after changing the mark.
import { chromium } from '@playwright/test';
import { CHROMIUM } from './chromium';

const COBALT = '#1746C9';

const MARK = `
  <path d="M-38 26V-6l4-5h15l4 5v32zM15 26V-14l4-5h15l4 5v40z" fill="#FFF" opacity=".45"/>
  <path d="M0 26V-18M-38 28h76" stroke="#FFF" stroke-width="5.5"/>
  <circle cy="-23" r="8" fill="#FFF"/>`;

interface IconFile {
  path: string;
  size: number;
  /** Android and maskable icons are cropped to a circle, so their mark is smaller. */
  scale: number;
  ground: 'square' | 'rounded' | 'none';
}

const ICONS: IconFile[] = [
  { path: 'assets/icon.png', size: 1024, scale: 0.9, ground: 'square' },
  { path: 'assets/adaptive-icon.png', size: 1024, scale: 0.6, ground: 'none' },
  { path: 'assets/splash-icon.png', size: 512, scale: 0.85, ground: 'rounded' },
  { path: 'public/icons/icon-192.png', size: 192, scale: 0.8, ground: 'square' },
  { path: 'public/icons/icon-512.png', size: 512, scale: 0.8, ground: 'square' },
];

async function main(): Promise<void> {
  const browser = await chromium.launch(CHROMIUM);
  for (const { path, size, scale, ground } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    const square = `<rect x="-50" y="-50" width="100" height="100" rx="${ground === 'rounded' ? 20 : 0}" fill="${COBALT}"/>`;
    await page.setContent(
      `<body style="margin:0"><svg viewBox="-50 -50 100 100" style="display:block">
       ${ground === 'none' ? '' : square}<g transform="scale(${scale})">${MARK}</g></svg>`,
    );
    await page.screenshot({ path, omitBackground: ground !== 'square' });
  }
  await browser.close();
}

void main();
