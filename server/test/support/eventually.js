import { setTimeout as pause } from 'node:timers/promises';

const PATIENCE_MS = 30_000;

/** Tries `work` until it stops throwing, and gives what it gives. */
export async function eventually(work) {
  const deadline = performance.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await work();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await pause(20);
    }
  }
}
