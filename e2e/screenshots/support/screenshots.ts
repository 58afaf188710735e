import path from 'node:path';
import {expect, type Locator} from '@playwright/test';
import {PROJECT_DIRECTORY} from '../../../dev/stack/processes';
import type {Phone} from '../../support/Phone';
import {waitForStableScreen} from './stableScreen';

export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');

/** The walk continues on the last display. The first is tall, to show more of the enlarged text. */
const DISPLAYS = [
  {name: '320-large-text', width: 320, height: 1000, fontScale: 1.3},
  {name: '320', width: 320, height: 568, fontScale: 1},
  {name: '390', width: 390, height: 844, fontScale: 1},
];

/** A phone draws no focus ring. */
const PHONE_STYLE = '* {outline: none !important}';

/** Runs in the page. Returns the words that are too wide for their box and wrap in the middle. */
function findBrokenWords(): string[] {
  const brokenWords: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    for (const {0: word, index} of node.textContent!.matchAll(/[\p{L}\d]+/gu)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lineTops = new Set(
        Array.from(range.getClientRects(), ({top}) => top),
      );
      if (lineTops.size > 1) {
        brokenWords.push(word);
      }
    }
  }
  return brokenWords;
}

export async function captureScreenshots(
  phone: Phone,
  screenPath: string,
  scrollTarget?: Locator,
): Promise<void> {
  const {page} = phone;
  for (const {name, fontScale, ...viewport} of DISPLAYS) {
    const filePath = path.join(name, `${screenPath}.png`);
    await phone.updateDevice({fontScale});
    await page.setViewportSize(viewport);
    await waitForStableScreen(page);
    if (scrollTarget) {
      await scrollTarget.evaluate(element =>
        element.scrollIntoView({block: 'center'}),
      );
      await waitForStableScreen(page);
    }
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, filePath),
      style: PHONE_STYLE,
    });
    expect
      .soft(await page.evaluate(findBrokenWords), `Broken words in ${filePath}`)
      .toEqual([]);
  }
}
