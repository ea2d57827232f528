const { expect, test } = require('@playwright/test');
const { seed, tap } = require('./drive');

/** Opens Home with the app's script held back, and returns what lets it through. */
async function beforeTheScript(page) {
  let release;
  const released = new Promise((done) => (release = done));
  await page.route(/entry-.*\.js/, (route) => released.then(() => route.continue()));
  await page.goto('/', { waitUntil: 'commit' });
  await expect(page.locator('#early-list')).toBeVisible();
  return release;
}

const handedOver = (page) => expect(page.locator('#early-list')).toHaveCount(0);

/** Every piece of text under `selector`, with its place and color. */
const layoutOf = (page, selector) =>
  page.locator(selector).evaluate((root) => {
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_ELEMENT);
    const texts = [];
    while (walker.nextNode()) {
      const element = walker.currentNode;
      if (element.children.length > 0 || !element.textContent) continue;
      const range = document.createRange();
      range.selectNodeContents(element);
      const { x, y } = range.getBoundingClientRect();
      texts.push(
        [element.textContent, Math.round(x), Math.round(y), getComputedStyle(element).color].join(
          '|',
        ),
      );
    }
    return texts;
  });

test('nothing jumps when the app takes over', async ({ page }) => {
  await seed(page, { settings: { defaultEdition: '2008' } });
  const release = await beforeTheScript(page);
  const early = await layoutOf(page, '#early-list');
  expect(early.length).toBeGreaterThan(100);
  release();
  await handedOver(page);
  await expect
    .poll(async () => (await layoutOf(page, '#root')).slice(0, early.length))
    .toEqual(early);
});

test('early text is kept, with the focus', async ({ page }) => {
  const release = await beforeTheScript(page);
  await page.getByLabel('Search tools').pressSequentially('sad');
  release();
  await handedOver(page);
  await page.keyboard.type('dle');
  await expect(page.getByLabel('Search tools')).toHaveValue('saddle');
  await expect(page.getByTestId('tool-list').getByRole('button')).toHaveText([
    /^Three-bend saddle/,
  ]);
});

test('an early scroll is kept', async ({ page }) => {
  const release = await beforeTheScript(page);
  await page.getByRole('button', { name: /^Power wheel/ }).scrollIntoViewIfNeeded();
  release();
  await handedOver(page);
  await expect(page.getByRole('button', { name: /^Power wheel/ })).toBeInViewport();
});

test('an early tap opens its tool', async ({ page }) => {
  const release = await beforeTheScript(page);
  await tap(page, /^Power wheel/);
  release();
  await expect(page.getByTestId('field-watts')).toBeVisible();
});

test('so does a press that lasts through the hand-over', async ({ page }) => {
  const release = await beforeTheScript(page);
  await page.getByRole('button', { name: /^Ampacity/ }).hover();
  await page.mouse.down();
  release();
  await page.getByTestId('tool-list').waitFor();
  await page.mouse.up();
  await expect(page).toHaveURL('/tool/ampacity');
});
