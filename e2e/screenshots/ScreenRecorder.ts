import { expect, type Page } from '@playwright/test';
import type Axe from 'axe-core';

import * as en from '@/i18n/en';

import { ApiInterceptor } from './ApiInterceptor';
import { findLayoutDefects } from './findLayoutDefects';
import { findLowContrast } from './findLowContrast';

declare const axe: typeof Axe;

const AXE_LABEL_RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'image-alt',
  'label',
  'link-name',
  'role-img-alt',
];

/** Captures the states of one page and collects their defects. */
export class ScreenRecorder {
  readonly api: ApiInterceptor;
  private hasAxe = false;
  // Each list is reversed after a pass, so that the next pass starts with the value that is already applied.
  private readonly colorSchemes: ('light' | 'dark')[] = ['light', 'dark'];
  private readonly viewports = [
    { width: 390, height: 844 },
    { width: 320, height: 844 },
  ];

  constructor(
    readonly page: Page,
    private readonly pathPrefix: string,
  ) {
    this.api = new ApiInterceptor(page);
  }

  /** Writes the current state in each color scheme and at each width. A defect fails the test without ending it. */
  async captureState(state: string): Promise<void> {
    const defects: string[] = [];
    for (const [viewportIndex, viewport] of this.viewports.entries()) {
      await this.page.setViewportSize(viewport);
      for (const colorScheme of this.colorSchemes) {
        await this.page.emulateMedia({ colorScheme });
        await this.waitUntilStable();
        await this.page.screenshot({
          path: `${this.pathPrefix}.${state}.${colorScheme}.${viewport.width}.png`,
          animations: 'disabled',
        });
        if (viewportIndex === 0) defects.push(...(await findLowContrast(this.page)));
      }
      this.colorSchemes.reverse();
      const layoutDefects = await this.page.evaluate(findLayoutDefects, Object.keys(en));
      defects.push(...layoutDefects.map((defect) => `at ${viewport.width}, ${defect}`));
    }
    this.viewports.reverse();
    defects.push(...(await this.findMissingLabels()));
    expect.soft([...new Set(defects)], `defects in ${this.pathPrefix}.${state}`).toEqual([]);
  }

  /** Waits until no request is in flight and two frames pass without a change in the DOM. */
  async waitUntilStable(): Promise<void> {
    const isStable = async () => this.api.isIdle && (await this.page.evaluate(isDomStable)) && this.api.isIdle;
    await expect.poll(isStable, { intervals: [20], message: 'the page keeps changing' }).toBe(true);
  }

  private async findMissingLabels(): Promise<string[]> {
    if (!this.hasAxe) await this.page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
    this.hasAxe = true;
    return this.page.evaluate(async (runOnly) => {
      const { violations } = await axe.run({ runOnly, resultTypes: ['violations'], selectors: false, preload: false });
      return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.any[0]?.message} ${node.html}`));
    }, AXE_LABEL_RULES);
  }
}

async function isDomStable(): Promise<boolean> {
  let hasChanged = false;
  const observer = new MutationObserver((mutations) => {
    // A spinner never stops.
    hasChanged ||= mutations.some(({ target }) => !target.parentElement?.closest('[role=progressbar]'));
  });
  observer.observe(document.body, { attributes: true, characterData: true, childList: true, subtree: true });
  await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  observer.disconnect();
  return !hasChanged && document.fonts.status === 'loaded';
}
