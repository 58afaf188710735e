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

const CONTROL_SELECTOR =
  'input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';

async function findAxeViolations(page: Page): Promise<string[]> {
  if (await page.evaluate(() => !('axe' in window))) {
    await page.addScriptTag({content: axe.source});
  }
  return page.evaluate(async options => {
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
