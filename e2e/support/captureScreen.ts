import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, test } from '@playwright/test';

// The last of each list is the default, so a test continues as it started.
const COLOR_SCHEMES = ['dark', 'light'] as const;
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/**
 * Scrolls to `landmark`, then, in both themes, saves the screen at both sizes (project
 * `screenshots`) or checks it with axe (project `accessibility`).
 */
export async function captureScreen(landmark: Locator, name: string) {
  const page = landmark.page();
  await expect(landmark).toBeVisible();
  const waitForLayout = async () => {
    await page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );
    await landmark.scrollIntoViewIfNeeded();
  };

  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    // A component that mounts on resize in the same frame suppresses the media query's change event.
    await waitForLayout();
    if (test.info().project.name === 'accessibility') {
      const { violations } = await new AxeBuilder({ page })
        .withTags(WCAG_TAGS)
        .setLegacyMode()
        .analyze();
      const findings = violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 160)} ${failureSummary}`),
      );
      expect.soft(findings, `${name} in ${colorScheme}`).toEqual([]);
      continue;
    }
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await waitForLayout();
      await page.screenshot({
        path: `screenshots/${colorScheme}-${viewport.width}/${name}.png`,
        animations: 'disabled',
      });
    }
  }
}
