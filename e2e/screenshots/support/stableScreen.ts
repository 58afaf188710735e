import type {Page} from '@playwright/test';

const STABLE_FRAME_COUNT = 4;

/** Waits until the images have loaded and the document has stopped changing. */
export async function waitForStableScreen(page: Page): Promise<void> {
  await page.evaluate(async requiredFrameCount => {
    let frameCount = 0;
    const observer = new MutationObserver(() => (frameCount = 0));
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    while (frameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      const isLoaded = Array.from(document.images).every(
        image => image.complete,
      );
      // The safe area's new insets reach the app when a transition ends.
      const isInTransition = document
        .getAnimations()
        .some(animation => animation instanceof CSSTransition);
      frameCount = isLoaded && !isInTransition ? frameCount + 1 : 0;
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}
