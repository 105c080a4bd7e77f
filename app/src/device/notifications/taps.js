const listeners = new Set();
let waitingTap = null;

/** A tap that starts the app comes before any listener, so it waits for one. */
export const reportTap = data => {
  waitingTap = listeners.size === 0 ? data : null;
  [...listeners].forEach(listener => listener(data));
};

export const onTap = listener => {
  listeners.add(listener);
  if (waitingTap) reportTap(waitingTap);
  return () => {
    listeners.delete(listener);
  };
};
