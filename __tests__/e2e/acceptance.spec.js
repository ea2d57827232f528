const { expect, test } = require('@playwright/test');

const tap = (page, name) => page.getByRole('button', { name }).click();
const headline = (page) => page.getByTestId('result-headline');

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
  for (const name of [/^Grounding electrode/, /^Wire size/, /^500 kcmil/]) await tap(page, name);
  await expect(headline(page)).toContainText('1/0 AWG copper');
  for (const name of [/^More: Wires/, /^More: Wires/, '+ Water pipe', '+ Rod'])
    await tap(page, name);
  await expect(headline(page)).toContainText('3/0 AWG Cu to the water pipe; 6 AWG Cu to the rod');
  await page.screenshot({ path: `.cache/screens/gec-${info.project.name}.png` });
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
  const card = await page.getByTestId('result-card').textContent();
  expect(card).toContain('52,620 ÷ 26,240');
  await page.screenshot({ path: `.cache/screens/egc-${info.project.name}.png` });
  await tap(page, 'Save');
  await page.getByLabel('Name', { exact: true }).fill('Kitchen feeder');
  await page.getByLabel('New project name').fill('Job A');
  await tap(page, 'Save to project');
  await expect(page.getByText('Saved to Job A')).toBeVisible();
  await page.goto('/projects');
  await tap(page, /^Job A/);
  await tap(page, /^Kitchen feeder/);
  await expect(page.getByTestId('field-deviceAmps')).toHaveValue('60');
  await expect(page.getByTestId('result-card')).toHaveText(card);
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
