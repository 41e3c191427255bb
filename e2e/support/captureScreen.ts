import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  fontScale: number;
  isAudited: boolean;
}

const LIGHT: Variant = {
  name: 'light',
  colorScheme: 'light',
  viewport: { width: 390, height: 844 },
  fontScale: 1,
  isAudited: true,
};

const NARROW: Variant = {
  ...LIGHT,
  name: 'narrow',
  viewport: { width: 320, height: 640 },
  isAudited: false,
};

const VARIANTS: Variant[] = [
  LIGHT,
  { ...LIGHT, name: 'dark', colorScheme: 'dark' },
  NARROW,
  { ...LIGHT, name: 'large-text', fontScale: 2, isAudited: false },
  { ...NARROW, name: 'narrow-large-text', colorScheme: 'dark', fontScale: 2 },
];

// Rules about a browser's keyboard focus, which has no counterpart in the phone's scroll views.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];
const MAX_FRAME_COUNT = 6;
const FRAME_INTERVAL_MS = 150;

function selectVariants(): Variant[] {
  const knownNames = VARIANTS.map(({ name }) => name);
  const names = process.env.SCREENSHOT_VARIANTS?.split(',') ?? knownNames;
  if (names.some((name) => !knownNames.includes(name))) {
    throw new Error(`SCREENSHOT_VARIANTS is "${names}"; expected some of ${knownNames}.`);
  }
  return VARIANTS.filter(({ name }) => names.includes(name));
}

async function applyVariant(page: Page, variant: Variant): Promise<void> {
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.setViewportSize(variant.viewport);
  await page.evaluate((fontScale) => {
    if ('liasseDevice' in window) window.liasseDevice.setState({ fontScale });
    // The server's pages follow the browser's text size.
    else document.documentElement.style.fontSize = `${fontScale * 100}%`;
  }, variant.fontScale);
}

/** Returns the first frame that repeats, or the last one if an animation never ends. */
async function captureStableFrame(page: Page): Promise<Buffer> {
  let previousFrame = await page.screenshot();
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount++) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    const frame = await page.screenshot();
    if (frame.equals(previousFrame)) break;
    previousFrame = frame;
  }
  return previousFrame;
}

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).disableRules(BROWSER_ONLY_RULES).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Writes `<pathPrefix>.<variant>.png` for each variant. A serious axe finding fails the test. */
export async function captureVariants(page: Page, pathPrefix: string): Promise<void> {
  await mkdir(path.dirname(pathPrefix), { recursive: true });
  // A phone has no hover state.
  await page.mouse.move(0, 0);
  for (const variant of selectVariants()) {
    await applyVariant(page, variant);
    const filePath = `${pathPrefix}.${variant.name}.png`;
    await writeFile(filePath, await captureStableFrame(page));
    if (!variant.isAudited) continue;
    expect.soft(await findAccessibilityViolations(page), path.basename(filePath)).toEqual([]);
  }
  await applyVariant(page, LIGHT);
}
