const { expect, test } = require('@playwright/test');
const { manySaved } = require('../bench/inputs');
const sample = require('../storage/samples/format-1.json');
const { headline, openAndFill, save, seed, startSaving, stored, tap } = require('./drive');

test('two tabs saving in turn and at once lose nothing', async ({ context }) => {
  const tabs = [await context.newPage(), await context.newPage()];
  for (const [index, page] of tabs.entries()) {
    await openAndFill(page, 'egc', { deviceAmps: 60 });
    await save(page, `Tab ${index} first`, `Job ${index}`);
  }
  for (let round = 0; round < 8; round++) {
    for (const [index, page] of tabs.entries())
      await startSaving(page, `Tab ${index} round ${round}`);
    const at = Date.now() + 200;
    await Promise.all(
      tabs.map((page) =>
        page
          .getByRole('button', { name: 'Save to project' })
          .evaluate((button, time) => void setTimeout(() => button.click(), time - Date.now()), at),
      ),
    );
    for (const page of tabs) await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  await tabs[0].goto('/projects');
  await expect(tabs[0].getByText('9 calculations')).toHaveCount(2);
  await save(tabs[1], 'Seen from the other tab');
  await expect(tabs[0].getByText('10 calculations')).toBeVisible();
});

const [calc] = sample.savedCalcs;
const FULL_STORES = {
  'the app’s limit': (page) =>
    seed(page, { ...sample, savedCalcs: [{ ...calc, extra: 'x'.repeat(1_600_000) }] }),
  async 'the browser’s quota'(page) {
    await seed(page, { ...sample, savedCalcs: [{ ...calc, extra: 'x'.repeat(5000) }] });
    await page.evaluate(() => {
      for (let size = 2 ** 22; size >= 1; size /= 2)
        try {
          localStorage.setItem('filler', (localStorage.getItem('filler') ?? '') + 'x'.repeat(size));
        } catch {}
    });
  },
};

for (const [limit, fill] of Object.entries(FULL_STORES))
  test(`at ${limit}, saving is refused with the reason and deleting still works`, async ({
    page,
  }) => {
    await fill(page);
    await openAndFill(page, 'egc', { deviceAmps: 60 });
    await startSaving(page, 'One more', 'Job A');
    await tap(page, 'Save to project');
    await expect(page.getByRole('alert')).toContainText('storage is full');
    await page.goto('/projects/p1');
    await tap(page, 'Delete Kitchen feeder');
    await tap(page, 'Delete calculation');
    await expect(page.getByText('Nothing here yet')).toBeVisible();
    await page.goto('/tool/egc');
    await save(page, 'One more', 'Job A');
    expect(await stored(page, 'savedCalcs')).toMatchObject([{ name: 'One more' }]);
  });

test('3,000 calculations open, scroll and save, and a calculator reads none of them', async ({
  page,
}) => {
  await seed(page, manySaved());
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    globalThis.keysRead = [];
    Storage.prototype.getItem = function (key) {
      globalThis.keysRead.push(key);
      return getItem.call(this, key);
    };
  });
  await page.goto('/tool/cover-depth');
  await expect(headline(page)).toHaveText('24 in of cover');
  expect(await page.evaluate(() => globalThis.keysRead)).not.toContain('savedCalcs');
  await save(page, 'Trench', 'Job 199');
  expect(await stored(page, 'savedCalcs')).toHaveLength(3001);

  await page.goto('/projects');
  const rows = page.getByRole('button', { name: /^Job \d+/ });
  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('Job 0', { exact: true })).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  expect(await rows.count()).toBeLessThan(120);
  await tap(page, /^Job 0/);
  await tap(page, /^Circuit 2800/);
  await expect(headline(page)).toContainText('3.84%');
});
