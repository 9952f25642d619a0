import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { BRAND_COLORS, BRAND_MARK_SHAPES, BRAND_MARK_SIZE } from '../../mobile/src/theme/brandMark.js';
import { PALETTES } from '../../mobile/src/theme/palettes.js';
import { getLaunchOptions } from '../support/chromium.js';

// `markRatio` is the mark's share of the image width. Android masks an adaptive icon to the central 61%.
const ICONS = [
  {
    name: 'icon',
    size: 1024,
    markRatio: 0.54,
    background: `linear-gradient(160deg, ${BRAND_COLORS.background} 30%, ${PALETTES.dark.surfaceUnread})`,
  },
  { name: 'adaptiveIcon', size: 1024, markRatio: 0.35 },
  { name: 'splashIcon', size: 1024, markRatio: 0.55 },
  { name: 'notificationIcon', size: 96, markRatio: 0.8, color: 'white' },
];

function buildPage({ size, markRatio, background = 'none', color = BRAND_COLORS.mark }) {
  const rectangles = BRAND_MARK_SHAPES.map(
    ({ x, y, width, height, rx, opacity }) =>
      `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${rx}" opacity="${opacity}"/>`,
  );
  return `<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
    <svg width="${size * markRatio}" viewBox="0 0 ${BRAND_MARK_SIZE} ${BRAND_MARK_SIZE}" fill="${color}">${rectangles.join('')}</svg>
  </body>`;
}

const browser = await chromium.launch(getLaunchOptions());
for (const icon of ICONS) {
  const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
  await page.setContent(buildPage(icon));
  const path = fileURLToPath(new URL(`../../mobile/assets/${icon.name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: !icon.background });
}
await browser.close();
