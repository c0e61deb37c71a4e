import type { Page } from '@playwright/test';

import { calculateContrast, MIN_CONTRAST } from '@tests/contrast';

/** Replaces axe's color-contrast rule, which reports most text of React Native Web as overlapped and skips it. */
export async function findLowContrast(page: Page): Promise<string[]> {
  return (await page.evaluate(listTextColors)).flatMap(({ text, color, backgrounds }) => {
    const contrast = calculateContrast(color, backgrounds);
    return contrast < MIN_CONTRAST ? [`contrast of ${contrast.toFixed(2)}:1: ${text}`] : [];
  });
}

/** Runs in the page. Icons and disabled controls are left out. */
function listTextColors(): { text: string; color: string; backgrounds: string[] }[] {
  const samples = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement!;
    const text = node.textContent ?? '';
    const isRendered = element.closest('div')?.checkVisibility() && /[\p{L}\d]/u.test(text);
    if (!isRendered || element.closest('[aria-disabled=true]')) continue;

    const backgrounds = [];
    for (let layer: Element | null = element; layer; layer = layer.parentElement) {
      const { backgroundColor } = getComputedStyle(layer);
      if (backgroundColor !== 'rgba(0, 0, 0, 0)') backgrounds.push(backgroundColor);
      if (backgroundColor.startsWith('rgb(')) break;
    }
    samples.push({ text, color: getComputedStyle(element).color, backgrounds: [...backgrounds, 'white'] });
  }
  return samples;
}
