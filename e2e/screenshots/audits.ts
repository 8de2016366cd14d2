import {AxeBuilder} from '@axe-core/playwright';
import type {Page} from '@playwright/test';

const MIN_TARGET_SIZE = 44;

const CONTROL_SELECTOR = [
  'button',
  'input',
  'textarea',
  ...['button', 'checkbox', 'link', 'menuitem', 'radio', 'switch', 'tab'].map(
    role => `[role="${role}"]`,
  ),
].join();

/** Runs every rule, or only `ruleIds`. */
export async function listAxeViolations(page: Page, ruleIds?: string[]) {
  // Evaluating axe-core takes longer than an analysis, so a page loads it once.
  const isLoaded = await page.evaluate(() => 'axe' in window);
  const axeSource = isLoaded ? ';' : undefined;
  const {violations} = await new AxeBuilder({page, axeSource})
    // The default mode opens a second page in order to merge results of iframes.
    .setLegacyMode()
    .options({resultTypes: ['violations'], ...(ruleIds && {runOnly: ruleIds})})
    // A native scroll view is accessible without a tabindex.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(
        node =>
          `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '')} ${node.failureSummary}`,
      ),
    );
}

export function listSmallTargets(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter(
          control =>
            control.checkVisibility({visibilityProperty: true}) &&
            !control.closest('[aria-hidden="true"], [inert]') &&
            // WCAG exempts a link inside a sentence.
            getComputedStyle(control).display !== 'inline' &&
            Math.min(control.offsetWidth, control.offsetHeight) < minSize,
        )
        .map(
          control =>
            `target-size: "${control.ariaLabel ?? control.innerText}" is ${control.offsetWidth}x${control.offsetHeight}, minimum ${minSize}`,
        ),
    MIN_TARGET_SIZE,
  );
}

/** A browser renders a string outside `<Text>`; a phone does not. */
export async function listUnwrappedText(page: Page) {
  // react-native-web sets `dir` on every outermost `<Text>`.
  const texts = await page.locator('//div[not(@dir)][text()]').allInnerTexts();
  return texts.map(text => `text outside <Text>: "${text}"`);
}
