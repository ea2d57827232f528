const { expect, test } = require('@playwright/test');

const { card, field, headline, openAndFill, pick, picture, save, stored, tap } = require('./drive');

async function upsizedCircuit(page) {
  await tap(page, /^Equipment grounding/);
  await page.getByTestId('field-deviceAmps').fill('60');
  await expect(headline(page)).toHaveText('10 AWG copper');
  await tap(page, /^Hot wire:/);
  await tap(page, /^3 AWG/);
}

test.beforeEach(({ page }) => page.goto('/'));

test('check 1: a fresh install has no projects', async ({ page }) => {
  await page.getByRole('tab', { name: 'Projects' }).click();
  await expect(page.getByText('No projects yet — save a calculation to start')).toBeVisible();
});

test('a parallel service with a water pipe and a rod', async ({ page }, info) => {
  for (const name of [/^Grounding electrode/, /^Wire size:/, /^500 kcmil/]) await tap(page, name);
  await expect(headline(page)).toContainText('1/0 AWG copper');
  for (const name of [/^More: Wires/, /^More: Wires/, '+ Water pipe', '+ Rod'])
    await tap(page, name);
  await expect(headline(page)).toContainText('3/0 AWG Cu to the water pipe; 6 AWG Cu to the rod');
  await picture(page, info, 'gec');
});

test('checks 2 and 3: ampacity, and its adjustment for six wires', async ({ page }) => {
  await openAndFill(page, 'ampacity', {
    material: 'cu',
    insulationC: 75,
    size: '12',
    ambient: 30,
    conductorCount: 3,
  });
  await expect(headline(page)).toHaveText('25 A');
  await field(page, 'conductorCount').fill('6');
  await expect(headline(page)).toHaveText('20 A');
  await expect(card(page)).toContainText(/Factor for 6 wires.*80%/);
});

test('check 4: box fill', async ({ page }) => {
  await openAndFill(page, 'box-fill', {
    wires: [{ size: '14', count: 4 }],
    devices: [{ count: 1, size: '14' }],
  });
  await expect(headline(page)).toHaveText('14.00 in³');
  await expect(card(page)).toContainText('3 × 2 × 2-3/4 device');
});

test('check 5: conduit fill from raw areas', async ({ page }) => {
  await openAndFill(page, 'conduit-fill', {
    conduitType: 'custom',
    conduitAreaIn2: 0.346,
    wires: [
      { wireType: 'custom', areaIn2: 0.03, count: 2 },
      { wireType: 'custom', areaIn2: 0.04, count: 1 },
    ],
  });
  await expect(headline(page)).toHaveText('28.9% fullOK (≤ 40%)');
});

test('check 6: an offset in fractions, then in decimals', async ({ page }) => {
  await openAndFill(page, 'offset', { offsetIn: 6 });
  await tap(page, 'Bend angle: 30°');
  await expect(headline(page)).toHaveText('12 in between marksShrink 1 1/2 in');
  await tap(page, 'Offset height: 1/2');
  await expect(field(page, 'offsetIn')).toHaveValue('6 1/2');
  await pick(page, 'Decimals');
  await expect(headline(page)).toHaveText('13.00 in between marksShrink 1.63 in');
});

test('check 7: voltage drop from a given impedance', async ({ page }) => {
  await openAndFill(page, 'voltage-drop', {
    phase: 1,
    customZOhmsPerKft: '2.0',
    lengthFt: 100,
    loadAmps: 10,
    sourceVolts: 120,
  });
  await expect(headline(page)).toHaveText('4.0 V, 3.33%');
  await expect(card(page)).toContainText('Over the 3% advised for a branch circuit');
});

test('check 8: bad input gets an inline error and no answer', async ({ page }) => {
  await upsizedCircuit(page);
  for (const [text, error] of [
    ['abc', 'Enter a number'],
    ['0', 'Must be more than 0'],
  ]) {
    await page.getByTestId('field-deviceAmps').fill(text);
    await expect(page.getByRole('alert')).toHaveText(error);
    await expect(headline(page)).toHaveText('Enter valid inputs');
  }
});

test('check 9: a saved calculation reopens the same after a restart', async ({ page }, info) => {
  await upsizedCircuit(page);
  await expect(headline(page)).toContainText('6 AWG copperUpsized from 10 AWG');
  await expect(card(page)).toContainText('52,620 ÷ 26,240');
  const work = await card(page).textContent();
  await picture(page, info, 'egc');
  await tap(page, 'Save');
  await page.getByLabel('Name', { exact: true }).fill('Kitchen feeder');
  await page.getByLabel('New project name').fill('Job A');
  await tap(page, 'Save to project');
  await expect(page.getByText('Saved to Job A')).toBeVisible();
  await page.goto('/projects');
  await tap(page, /^Job A/);
  await tap(page, /^Kitchen feeder/);
  await expect(page.getByTestId('field-deviceAmps')).toHaveValue('60');
  await expect(card(page)).toHaveText(work);
});

test('check 10: a deleted project is gone after a restart, and another is not', async ({
  page,
}) => {
  await openAndFill(page, 'egc', { deviceAmps: 60 });
  await save(page, 'Kitchen feeder', 'Job A');
  await save(page, 'Dryer');
  await save(page, 'Pump', 'Job B');
  await page.goto('/projects');
  await tap(page, /^Job A/);
  await tap(page, 'Delete this project');
  await expect(page.getByRole('dialog')).toContainText('“Job A” and its 2 calculations');
  await tap(page, 'Delete project');
  await expect(page).toHaveURL('/projects');
  await page.reload();
  await expect(page.getByRole('button', { name: /^Job/ })).toHaveText([/^Job B1 calculation/]);
  expect((await stored(page, 'savedCalcs')).map(({ name }) => name)).toEqual(['Pump']);
  await tap(page, /^Job B/);
  await tap(page, /^Pump/);
  await expect(headline(page)).toHaveText('10 AWG copper');
});

test('check 12: a tablet keeps the list beside the tool, and keeps drafts', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await upsizedCircuit(page);
  await tap(page, /^Bonding jumpers/);
  await expect(page.getByRole('heading', { name: 'Bonding jumpers' })).toBeVisible();
  await tap(page, /^Equipment grounding/);
  await expect(page.getByTestId('field-deviceAmps')).toHaveValue('60');
});

test('search, and a change of edition', async ({ page }) => {
  await page.getByLabel('Search tools').fill('zebra');
  await expect(page.getByText('No tools match')).toBeVisible();
  await page.getByLabel('Search tools').fill('romex');
  await tap(page, /^Equipment grounding/);
  await page.getByTestId('field-deviceAmps').fill('4000');
  await page.getByTestId('field-egcMaterial').getByRole('radio', { name: 'Al' }).click();
  await tap(page, /^NEC 2014/);
  await page.getByRole('radio', { name: '2008' }).click();
  await expect(headline(page)).toHaveText('800 kcmil aluminum');
  await expect(page.getByText('Edition changed. Under 2014: 750 kcmil aluminum.')).toBeVisible();
});
