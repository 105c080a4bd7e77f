export const focusedControl = () =>
  document.activeElement === document.body ? null : document.activeElement;

/** Focuses the control that a screen was `leftFrom`, or else its title, unless the engineer got there first. */
export const focusScreen = ({ title, leftFrom }) => {
  if (focusedControl()) return;
  title.tabIndex = -1;
  (leftFrom?.isConnected ? leftFrom : title).focus({ preventScroll: true });
};
