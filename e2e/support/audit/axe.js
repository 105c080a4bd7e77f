// Runs in the page, once axe-core has been loaded there.

/** What axe finds with all of its default rules, and what it leaves undecided. */
export async function axeFaults() {
  const { axe } = window;
  const { Color, getContrast } = axe.commons.color;
  // Large text is held to the same contrast, so a check at 200% holds at any size.
  const least = { expected: 4.5 };
  const contrastRatio = { normal: least, large: least };

  const colorOf = (element, property) =>
    new Color().parseString(getComputedStyle(element)[property]);
  const groundOf = element => {
    const ground = colorOf(element, 'backgroundColor');
    return ground.alpha === 1 ? ground : groundOf(element.parentElement);
  };

  // Whether an element passes a rule that axe cannot decide for it.
  const RULINGS = {
    // An icon, or text over a drawing or under a toast.
    'color-contrast': element =>
      getContrast(groundOf(element), colorOf(element, 'color')) >=
      least.expected,
    // A control with an icon.
    'label-content-name-mismatch': ({ ariaLabel, textContent }) =>
      ariaLabel.includes(textContent.replace(/\p{Co}/gu, '')),
    // The viewfinder, which is silent.
    'video-caption': video => video.muted,
    // One of the office's documents, where no script can run.
    'frame-tested': frame => frame.getAttribute('sandbox') === '',
  };

  const { violations, incomplete } = await axe.run({
    checks: { 'color-contrast': { options: { contrastRatio } } },
    resultTypes: ['violations', 'incomplete'],
    elementRef: true,
    selectors: false,
  });
  const undecided = incomplete.map(({ id, nodes }) => ({
    id: `${id}, undecided`,
    nodes: nodes.filter(
      ({ element }) => element.isConnected && !RULINGS[id]?.(element),
    ),
  }));
  return [...violations, ...undecided].flatMap(({ id, nodes }) =>
    nodes.map(
      ({ element, html }) =>
        `${id}: ${element.textContent.slice(0, 60) || html}`,
    ),
  );
}
