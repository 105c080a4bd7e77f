// Runs in the page.

/** The controls that are less than 48 wide or high. */
export function smallTargets() {
  const LEAST = 48;
  const controls = document.querySelectorAll(
    'button, input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]',
  );
  return [...controls]
    .filter(control => control.checkVisibility() && !control.closest('[inert]'))
    .filter(
      control => Math.min(control.offsetWidth, control.offsetHeight) < LEAST,
    )
    .map(
      ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
        `small target: ${ariaLabel ?? textContent}, ${offsetWidth} by ${offsetHeight}`,
    );
}
