import axe from 'axe-core';
import { axeFaults } from './axe.js';
import { smallTargets } from './targets.js';
import { unfitText } from './textFit.js';

// Runs in the page, and returns once a frame has passed with nothing moving.
async function settle() {
  let hasChanged;
  const observer = new MutationObserver(() => (hasChanged = true));
  observer.observe(document, {
    subtree: true,
    childList: true,
    attributes: true,
  });
  const isMoving = ({ effect, playState }) =>
    playState === 'running' && effect.getTiming().iterations !== Infinity;
  do {
    hasChanged = false;
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  } while (hasChanged || document.getAnimations().some(isMoving));
  observer.disconnect();
}

// Runs in the page. iOS would ignore these, and the others would say things twice.
const strayLiveRegions = () =>
  [
    ...document.querySelectorAll('[aria-live], [role=alert], [role=status]'),
  ].map(region => `live region: ${region.textContent}`);

/** Targets that are too small, and text that does not fit. */
export async function layoutFaults({ page }) {
  await page.evaluate(settle);
  const faults = await Promise.all(
    [smallTargets, unfitText].map(check => page.evaluate(check)),
  );
  return faults
    .flat()
    .map(fault => `${fault} (${page.viewportSize().width} wide)`);
}

/** Gives a function that lists what is wrong with whatever a phone shows, and with its layout at `otherSizes`. */
export async function auditorOf(phone, otherSizes = []) {
  const { page } = phone;
  const size = page.viewportSize();
  await page.evaluate(axe.source);

  return async () => {
    const faults = [
      ...(await layoutFaults(phone)),
      ...(await page.evaluate(axeFaults)),
      ...(await page.evaluate(strayLiveRegions)),
    ];
    for (const other of otherSizes) {
      await page.setViewportSize(other);
      faults.push(...(await layoutFaults(phone)));
      await page.setViewportSize(size);
    }
    return faults;
  };
}
