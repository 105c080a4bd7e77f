import { appState } from './appState';
import { speak } from './speak';

// A new screen's title is read first, since a move of focus cuts speech short.
const GATHERING_MS = 400;

const gathered = new Set();
let timer = null;

const asSentence = words => (/[.?!…]$/.test(words) ? words : `${words}.`);

const sayGathered = () => {
  const sentences = new Set(
    [...gathered].flat().filter(Boolean).map(asSentence),
  );
  gathered.clear();
  timer = null;
  if (sentences.size > 0 && appState.isActive())
    speak([...sentences].join(' '));
};

/**
 * Tells a screen reader's user what has just happened. What happens together is
 * said together, and each thing once. Gives a function that withdraws it, if unsaid.
 */
export const announce = (...parts) => {
  gathered.add(parts);
  timer ??= setTimeout(sayGathered, GATHERING_MS);
  return () => gathered.delete(parts);
};
