const { expect, test } = require('@playwright/test');
const sample = require('../storage/samples/format-1.json');
const {
  card,
  field,
  headline,
  openAndFill,
  pick,
  picture,
  save,
  seed,
  startSaving,
  stored,
  tab,
  tap,
} = require('./drive');

const [calc] = sample.savedCalcs;
const nameBox = (page) => page.getByLabel('Name', { exact: true });
const namesIn = async (page) => (await stored(page, 'savedCalcs')).map(({ name }) => name);
const clipboard = (page) => page.evaluate(() => navigator.clipboard.readText());

async function openProject(page, ...others) {
  await seed(page, {
    ...sample,
    savedCalcs: [calc, ...others.map((other, i) => ({ ...calc, id: `x${i}`, ...other }))],
  });
  await page.goto('/projects');
  await tap(page, /^Job A/);
}

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('an edited calculation says so, keeps its edits, and saves as an update or a copy', async ({
  page,
}, info) => {
  await openProject(page, { name: 'Pump' });
  await tap(page, /^Kitchen feeder/);
  await field(page, 'deviceAmps').fill('100');
  await expect(card(page)).toContainText('Changed since it was saved');
  await tap(page, 'Back');
  await expect(page.getByText('Unsaved changes')).toHaveCount(1);
  await picture(page, info, 'project');
  await tap(page, /^Pump/);
  await tap(page, 'Back');
  await tap(page, /^Kitchen feeder/);
  await expect(field(page, 'deviceAmps')).toHaveValue('100');

  await tap(page, 'Save');
  await picture(page, info, 'save');
  await tap(page, 'Update');
  await expect(card(page)).not.toContainText('Changed since');
  await field(page, 'deviceAmps').fill('90');
  await startSaving(page, 'Second try');
  await tap(page, 'Save as a copy');
  await expect(page.getByRole('heading', { name: 'Second try' })).toBeVisible();
  expect(await stored(page, 'savedCalcs')).toMatchObject([
    {
      name: 'Kitchen feeder',
      createdAt: calc.createdAt,
      codeEdition: '2008',
      inputs: { deviceAmps: '100' },
    },
    { name: 'Pump', inputs: calc.inputs },
    { name: 'Second try', projectId: 'p1', inputs: { deviceAmps: '90' } },
  ]);
});

test('names are 1 to 60 characters of any script, and stay text', async ({ page }) => {
  await openProject(page);
  await tap(page, 'Rename Kitchen feeder');
  for (const [name, error] of [
    [' ', 'Enter a name'],
    ['電'.repeat(61), 'At most 60 characters'],
  ]) {
    await nameBox(page).fill(name);
    await tap(page, 'Save name');
    await expect(page.getByRole('alert')).toHaveText(error);
  }
  await nameBox(page).fill('🔌'.repeat(60));
  await tap(page, 'Save name');
  await tap(page, 'Rename this project');
  await nameBox(page).fill('<b>مطبخ</b> $& {0}');
  await nameBox(page).press('Enter');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.reload();
  await expect(page.getByRole('heading', { name: '<b>مطبخ</b> $& {0}' })).toBeVisible();
  expect(await namesIn(page)).toEqual(['🔌'.repeat(60)]);
});

test('a swipe and the Delete button both ask first', async ({ page }) => {
  await openProject(page, { name: 'Pump' });
  await expect(page.getByText('Delete', { exact: true })).toHaveCount(5);
  const { x, y, width } = await page.getByRole('button', { name: /^Pump/ }).boundingBox();
  await page.mouse.move(x + width - 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + width - 220, y + 20, { steps: 12 });
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toContainText('“Pump” will be deleted');
  await tap(page, 'Cancel');
  expect(await namesIn(page)).toHaveLength(2);
  await tap(page, 'Delete Pump');
  await tap(page, 'Delete calculation');
  await expect(page.getByText('Pump')).toHaveCount(0);
  expect(await namesIn(page)).toEqual(['Kitchen feeder']);
});

test('a double tap on Save makes one record', async ({ page }) => {
  await openAndFill(page, 'egc', { deviceAmps: 60 });
  await startSaving(page, 'Once', 'Job');
  await page.getByRole('button', { name: 'Save to project' }).evaluate((button) => {
    button.click();
    button.click();
  });
  await expect(page.getByText('Saved to Job')).toBeVisible();
  await save(page, 'Next');
  expect(await namesIn(page)).toEqual(['Once', 'Next']);
  expect(await stored(page, 'projects')).toHaveLength(1);
});

test('an unknown tool or edition opens read-only, and an orphan is listed', async ({
  page,
}, info) => {
  await openProject(
    page,
    { name: 'Later', codeEdition: '2026' },
    { name: 'Solar', toolId: 'pv/string' },
    { projectId: 'lost' },
  );
  for (const name of [/^Later/, /^Solar/]) {
    await tap(page, name);
    await expect(page.getByText(/^Read-only/)).toBeVisible();
    await expect(headline(page)).toHaveText(calc.resultSummary);
    await expect(card(page)).toContainText('deviceAmps: 60');
    await picture(page, info, 'read-only');
    await tap(page, 'Back');
  }
  await tap(page, 'Back');
  await expect(page.getByRole('button', { name: /^Recovered calculations/ })).toBeVisible();
});

test('an answer that has changed is flagged, but a change of display is not', async ({ page }) => {
  const bend = {
    toolId: 'offset',
    inputs: { offsetIn: '6' },
    resultSummary: '12 in between marks, shrink 1 1/2 in',
  };
  await openProject(
    page,
    { name: 'Old', resultSummary: '8 AWG copper' },
    { name: 'Bend', ...bend },
  );
  await tap(page, /^Old/);
  await expect(card(page)).toContainText('differs from the answer that was saved: 8 AWG copper');
  await tap(page, 'Back');
  await tap(page, /^Bend/);
  await pick(page, 'Decimals');
  await expect(headline(page)).toContainText('12.00 in');
  await expect(card(page)).not.toContainText(/differs|Changed/);
});

test('with no share sheet, a calculation and a project are copied', async ({ page }) => {
  await openProject(page, { name: 'Later', codeEdition: '2026' });
  await tap(page, 'Share all');
  await expect(page.getByText('Copied to the clipboard')).toBeVisible();
  expect(await clipboard(page)).toMatch(
    /^Job A\n2 calculations.*Kitchen feeder.*NEC 2008.*Breaker or fuse: 60 A.*Table 250\.122.*Later.*Answer as saved/s,
  );
  await tap(page, /^Kitchen feeder/);
  await field(page, 'deviceAmps').fill('100');
  await tap(page, 'Share');
  await expect.poll(() => clipboard(page)).toMatch(/^Kitchen feeder.*Breaker or fuse: 100 A/s);
});

test('dismissing the share sheet does nothing, and a failure says so', async ({ page }) => {
  await openAndFill(page, 'egc', { deviceAmps: 60 });
  for (const [name, toasts] of [
    ['AbortError', []],
    ['DataError', ['Could not share; try again']],
  ]) {
    await page.evaluate(
      (kind) => (navigator.share = () => Promise.reject(new DOMException('', kind))),
      name,
    );
    await tap(page, 'Share');
    await expect(page.getByRole('alert')).toHaveText(toasts);
  }
});

test('a failed write keeps the form, and the retry works', async ({ page }) => {
  await openAndFill(page, 'egc', { deviceAmps: 60 });
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, text) {
      if (key !== 'savedCalcs') return setItem.call(this, key, text);
      Storage.prototype.setItem = setItem;
      throw new Error('disk');
    };
  });
  await startSaving(page, 'Feeder', 'Job');
  await tap(page, 'Save to project');
  await expect(page.getByRole('alert')).toHaveText('Could not save; try again');
  await tap(page, 'Save to project');
  await expect(page.getByText('Saved to Job')).toBeVisible();
  expect([await namesIn(page), (await stored(page, 'projects')).length]).toEqual([['Feeder'], 1]);
});

test('damaged text is offered for sharing, and outlives the next save', async ({ page }) => {
  await seed(page, { ...sample, savedCalcs: '[{"name":"Half' });
  await openAndFill(page, 'egc', { deviceAmps: 60 });
  await save(page, 'New', 'Job B');
  await page.goto('/');
  await tab(page, 'Projects');
  await tap(page, 'Share the damaged text');
  await expect.poll(() => clipboard(page)).toBe('[{"name":"Half');
  expect(await namesIn(page)).toEqual(['New']);
});

test('a record that breaks its screen leaves the rest working', async ({ page }) => {
  await openProject(page, { name: 'Broken', inputs: { deviceAmps: { toString: 0 } } });
  await tap(page, /^Broken/);
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  await tap(page, 'Back');
  await tap(page, /^Kitchen feeder/);
  await expect(headline(page)).toContainText('6 AWG copper');
});
