import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { setUp } from './support/index.js';

const folder = path.join(process.env.FIELDJOB_CHECK_DATA, 'articles');

// Scrolls the article by most of a screen, and says what was in view before.
const readOnePage = () => {
  const list = [...document.querySelectorAll('div')].findLast(
    box =>
      getComputedStyle(box).overflowY === 'auto' &&
      box.scrollHeight > box.clientHeight + 500,
  );
  const seen = {
    text: list.innerText,
    isTooWide: list.scrollWidth > list.clientWidth,
    top: list.scrollTop,
  };
  list.scrollTop += 700;
  return new Promise(resolve =>
    requestAnimationFrame(() =>
      requestAnimationFrame(() =>
        resolve({ ...seen, isLast: list.scrollTop === seen.top }),
      ),
    ),
  );
};

for (const name of readdirSync(folder)) {
  test(`${name} reads at phone width, with no markup showing`, async t => {
    const { office, openPhone } = await setUp(t);
    const bodyMarkdown = readFileSync(path.join(folder, name), 'utf8');
    await office.put('articles', [
      { id: 'article', title: name, bodyMarkdown },
    ]);
    const phone = await openPhone();
    await phone.tap('Knowledge base');
    await phone.text(name).tap();
    await phone.see('Updated');

    let pages = 0;
    for (let isLast = false; !isLast; pages++) {
      if (process.env.FIELDJOB_SCREENSHOTS)
        await phone.screenshot(`${name}-${String(pages).padStart(2, '0')}`);
      const page = await phone.page.evaluate(readOnePage);
      assert.doesNotMatch(
        page.text,
        /<\/?(p|li|ul|img|a|b|hr|br|span)\b|\]\(http|&nbsp;/,
      );
      assert.equal(page.isTooWide, false);
      isLast = page.isLast;
    }
    assert.ok(pages > 5);
  });
}
