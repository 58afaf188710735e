import {expect, type Page} from '@playwright/test';
import axe from 'axe-core';
import {sizes} from '../../../src/theme/layout';
import type {Phone} from '../../support/Phone';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

const AXE_OPTIONS: axe.RunOptions = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
  resultTypes: ['violations'],
  // This rule is experimental, so the tags alone do not run it. Voice Control depends on it.
  rules: {'label-content-name-mismatch': {enabled: true}},
};

/** Text that a user drew on a photo is part of the picture, not the label of its button. */
const HIDE_MARKUP_TEXT = 'svg text {display: none}';

const CONTROL_SELECTOR =
  'input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';

async function findAxeViolations(page: Page): Promise<string[]> {
  if (await page.evaluate(() => !('axe' in window))) {
    await page.addScriptTag({content: axe.source});
  }
  const style = await page.addStyleTag({content: HIDE_MARKUP_TEXT});
  const descriptions = await page.evaluate(async options => {
    const dialogs = document.querySelectorAll('[aria-modal=true]');
    const {violations} = await window.axe.run(
      dialogs[dialogs.length - 1] ?? document,
      options,
    );
    return violations.flatMap(({id, nodes}) =>
      nodes.map(node =>
        `${id}: ${node.html} ${node.failureSummary}`.replace(/\s+/g, ' '),
      ),
    );
  }, AXE_OPTIONS);
  await style.evaluate((element: Element) => element.remove());
  return descriptions;
}

function findSmallControls(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({visible: true})
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(
            control =>
              Math.min(control.offsetWidth, control.offsetHeight) < minSize,
          )
          .map(
            control =>
              `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth}x${control.offsetHeight}`,
          ),
      sizes.touch,
    );
}

export async function checkAccessibility(
  {page}: Phone,
  screenPath: string,
): Promise<void> {
  expect
    .soft(await findAxeViolations(page), `axe violations in ${screenPath}`)
    .toEqual([]);
  expect
    .soft(
      await findSmallControls(page),
      `Touch areas under ${sizes.touch} points in ${screenPath}`,
    )
    .toEqual([]);
}
