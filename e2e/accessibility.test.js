import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { auditorOf } from './support/audit/index.js';
import { setUp } from './support/index.js';
import { serve } from './support/server.js';
import { seedTour, takeTour, TOURIST } from './support/tour/index.js';

const NARROWEST = { width: 320, height: 640 };

const SETTINGS = {
  'the light palette': { colorScheme: 'light' },
  'the dark palette, at 200% text': {
    colorScheme: 'dark',
    textScale: 2,
    otherSizes: [NARROWEST],
  },
};

const ROUTE_TABLES = new URL('../app/src/navigation/routes/', import.meta.url);
const ROUTES = readdirSync(ROUTE_TABLES)
  .map(file => readFileSync(new URL(file, ROUTE_TABLES), 'utf8'))
  .flatMap(table => table.match(/\w+(?=: \(\) =>)/g) ?? []);

const topRoute = async ({ page }) => {
  const frame = page.getByTestId(/^screen-/).last();
  return (await frame.getAttribute('data-testid')).replace('screen-', '');
};

describe('the tour', { concurrency: true }, () => {
  for (const [name, { otherSizes, ...settings }] of Object.entries(SETTINGS)) {
    test(`reaches every route, and finds nothing inaccessible in ${name}`, async t => {
      const server = await serve();
      const scene = await setUp(t, { server });
      t.after(server.close);
      await seedTour(scene);
      const phone = await scene.openPhone({ as: TOURIST, ...settings });
      const audit = await auditorOf(phone, otherSizes);
      const faultsAt = new Map();
      const routes = new Set();

      await takeTour(scene, phone, {
        async look(stop) {
          if (faultsAt.has(stop)) return;
          const faults = await audit();
          // A toast that was caught sliding in is at rest by a second look.
          faultsAt.set(stop, faults.length > 0 ? await audit() : faults);
          routes.add(await topRoute(phone));
        },
      });

      assert.deepEqual(
        [...faultsAt].filter(([, found]) => found.length > 0),
        [],
      );
      assert.deepEqual([...routes].sort(), ROUTES.sort());
    });
  }
});

test('an empty day, and the notice in place of the app, are accessible too', async t => {
  const { server, openPhone } = await setUp(t);
  const phone = await openPhone();
  const audit = await auditorOf(phone);
  await phone.see('No tickets assigned');
  assert.deepEqual(await audit(), []);

  const secondTab = await phone.context.newPage();
  await secondTab.goto(server.url);
  await secondTab.getByRole('button', { name: 'Use it here' }).tap();
  await phone.see('Field Job is open in another tab');
  assert.deepEqual(await audit(), []);
});

const WORDS = 'Planted words that run on for a while';
const styled = (style, content = WORDS) =>
  `<div style="${style}">${content}</div>`;

const PLANTED_FAULTS = {
  'color-contrast: Planted': styled('color: #888; font-size: 32px'),
  'color-contrast, undecided': styled(
    'color: #888; background: linear-gradient(#fff, #eee)',
  ),
  'button-name': '<button style="width: 48px; height: 48px"></button>',
  'heading-order': `<h4>${WORDS}</h4>`,
  'live region': `<p role="alert">${WORDS}</p>`,
  'small target': '<button style="width: 48px; height: 47px">Go</button>',
  'clipped: Planted': styled('width: 90px; height: 20px; overflow: hidden'),
  'clipped: Pushed (320 wide)': styled('margin-left: 300px', 'Pushed'),
  'clipped hint': `<input aria-label="Go" placeholder="${WORDS}" style="height: 48px">`,
  'cut short': styled(
    'width: 90px; overflow: hidden; display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 1',
    'Shortened for good',
  ),
  'overlapped: Under':
    'Under' +
    styled(
      'position: relative; top: -20px; height: 20px; background: #fff',
      '',
    ),
  overlapped: WORDS + styled('margin-top: -16px'),
  'word split': styled('width: 30px; overflow-wrap: anywhere'),
  cramped: styled('width: 90px; height: 40px; overflow: auto'),
};

test('the audit finds each kind of fault that is planted', async t => {
  const { openPhone } = await setUp(t);
  const phone = await openPhone({ as: null });
  await phone.see('Work e-mail');
  const audit = await auditorOf(phone, [NARROWEST]);

  for (const [fault, html] of Object.entries(PLANTED_FAULTS)) {
    await phone.page
      .locator('main')
      .evaluate(
        (main, content) => (main.innerHTML = content),
        styled(
          'background: #fff; flex: 1; min-width: 0',
          `<h1>Title</h1>${html}`,
        ),
      );
    const found = await audit();
    assert.ok(
      found.some(each => each.startsWith(fault)),
      `${fault}: ${found}`,
    );
  }
});
