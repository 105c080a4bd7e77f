const KEPT_MS = 7000;

const log = document.createElement('div');
log.role = 'log';
log.ariaLive = 'polite';
log.style.cssText =
  'position: absolute; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%)';

// A screen reader watches only a region that is there before its words are.
// The shadow keeps those words, most of which show as well, out of the page's text.
document.body
  .appendChild(document.createElement('div'))
  .attachShadow({ mode: 'closed' })
  .append(log);

export const speak = words => {
  const line = document.createElement('p');
  line.textContent = words;
  log.append(line);
  setTimeout(() => line.remove(), KEPT_MS);
};
