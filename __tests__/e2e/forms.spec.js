const { expect, test } = require('@playwright/test');
const { card, field, fillIn, headline, openAndFill, pick, picture, tab, tap } = require('./drive');

async function addLoads(page, path, loads, first = 0) {
  for (const [index, [name, rating]] of Object.entries(loads).entries()) {
    await field(page, path)
      .getByRole('button', { name: `+ ${name}`, exact: true })
      .click();
    await field(page, `${path}.${first + index}.ratingVa`).pressSequentially(rating);
  }
}

test('a whole house, step by step, by all three methods', async ({ page }, info) => {
  await page.goto('/tool/dwelling-standard');
  await field(page, 'areaFt2').fill('2,400 sq ft');
  await tap(page, 'Next: Cooking');
  await addLoads(page, 'loads', { Range: '12 kW' });
  await tap(page, 'Next: Appliances');
  await addLoads(
    page,
    'loads',
    {
      Dryer: '5000',
      'Water heater': '4500W',
      Dishwasher: '1200',
      Disposer: '900',
      'EV charger': '7.2kw',
    },
    1,
  );
  await tap(page, 'Next: Heat, A/C');
  await addLoads(page, 'loads', { 'A/C': '5,520', Heat: '15000' }, 6);
  // 6,045 general + 6,600 appliances + 5,000 + 8,000 + 9,000 charger + 15,000 heat + 225 motor.
  await expect(headline(page)).toHaveText('225 A minimum49,870 VA calculated load');
  await picture(page, info, 'house');
  await pick(page, 'Optional');
  // 10,000 + 40% of 25,300, + 65% of the heat, + the charger.
  await expect(headline(page)).toHaveText('175 A minimum38,870 VA calculated load');
  await pick(page, 'Neutral');
  await expect(headline(page)).toContainText('17,470 VA neutral load');

  await tap(page, 'Remove Heat');
  await expect(card(page)).toContainText('41,545 VA');
  await tap(page, 'Undo');
  await expect(card(page)).toContainText('49,870 VA');
});

test('a 12-unit building of two unit types', async ({ page }, info) => {
  await page.goto('/tool/multifamily-standard');
  for (const [index, [count, area]] of [
    ['8', '750'],
    ['4', '1000'],
  ].entries()) {
    if (index > 0) await tap(page, '+ Add unit type');
    await field(page, `units.${index}.count`).fill(count);
    await field(page, `units.${index}.areaFt2`).fill(area);
    await addLoads(page, `units.${index}.loads`, {
      Range: '8000',
      'Water heater': '4500',
      Heat: '6000',
    });
  }
  await picture(page, info, 'building');
  await tap(page, 'Next: House loads');
  await addLoads(page, 'houseLoads', { Lighting: '4000' });
  // 31,350 general + 40,500 water heaters + 27,000 cooking + 72,000 heat + 5,000 house.
  await expect(headline(page)).toHaveText('800 A minimum175,850 VA calculated load');
  await pick(page, 'Optional');
  // 41% of 306,000, + the house load.
  await expect(headline(page)).toHaveText('600 A minimum130,460 VA calculated load');
  await tab(page, 'Service');
  await pick(page, '208Y/120 V');
  await expect(headline(page)).toContainText('400 A minimum');
});

test('a row whose kind is changed stays in view', async ({ page }) => {
  await openAndFill(page, 'dwelling-standard', {
    areaFt2: 900,
    loads: [{ kind: 'other', ratingVa: 3000 }],
  });
  await tap(page, /^Kind:/);
  await tap(page, /^Heat pump/);
  await expect(field(page, 'loads.0.ratingVa')).toHaveValue('3000');
});

test('the conduit modes keep the wires', async ({ page }) => {
  await openAndFill(page, 'conduit-size', { wires: [{ size: '12', count: 10 }] });
  await expect(headline(page)).toContainText('3/4 in EMT');
  await pick(page, 'Percent full');
  await fillIn(page, 'conduit-fill', { tradeSize: '1/2' });
  await expect(headline(page)).toHaveText('43.8% fullNot OK: over the 40% limit');
  await pick(page, 'Max wires');
  await expect(headline(page)).toContainText('9 wires');
  await expect(page).toHaveURL('/tool/conduit-max-wires');
});

test('switching the temperature unit converts the number', async ({ page }) => {
  await openAndFill(page, 'derating', { ambient: 40 });
  await pick(page, '°F');
  await expect(field(page, 'ambient')).toHaveValue('104');
  await expect(headline(page)).toContainText('0.88');
});

test('settings start a new form, and leave a draft alone', async ({ page }) => {
  await openAndFill(page, 'derating', { conductorCount: 6 });
  await page.goto('/settings');
  await field(page, 'ambientDefault').fill('hot');
  await expect(page.getByRole('alert')).toHaveText('Enter a number');
  await field(page, 'ambientDefault').fill('40');
  await pick(page, '°F');
  await expect(field(page, 'ambientDefault')).toHaveValue('104');
  await pick(page, '1/8');
  await expect
    .poll(() => page.evaluate(() => localStorage.settings))
    .toContain('"fractionDenominator":8');
  await page.goto('/tool/dwelling-service');
  await expect(field(page, 'ambient')).toHaveValue('104');
  await page.goto('/tool/derating');
  await expect(field(page, 'ambient')).toHaveValue('30');
  await openAndFill(page, 'offset', { offsetIn: 3.33 });
  await expect(headline(page)).toContainText('6 5/8 in between');
});

test('an upsized wire links to its ground, and a service to its electrode conductor', async ({
  page,
}) => {
  await openAndFill(page, 'vd-wire-size', { loadAmps: 16, lengthFt: 150, sourceVolts: 120 });
  await expect(headline(page)).toContainText('6 AWG copper');
  await tap(page, /^Size the equipment ground/);
  await expect(field(page, 'circuitSize')).toHaveText('6 AWG');
  await expect(headline(page)).toContainText('Upsized from 12 AWG');
  await tap(page, 'Back');
  await expect(field(page, 'lengthFt')).toHaveValue('150');

  await openAndFill(page, 'dwelling-service', { ratingAmps: 200, material: 'al' });
  await tap(page, /^Size the grounding electrode/);
  await expect(field(page, 'supply.0.size')).toHaveText('4/0 AWG');
  await expect(headline(page)).toContainText('4 AWG copper');
});

test('a reference is searched, and draws a face', async ({ page }) => {
  await page.goto('/');
  await tap(page, /^Receptacles/);
  await page.getByLabel('Search', { exact: true }).fill('14-50');
  await expect(page.getByText(/^14-50R/)).toBeVisible();
  await expect(page.getByRole('img')).toHaveAccessibleName(/ground top.*neutral bottom/);
});

test('a deep link has a way back, and the tabs never pile screens up', async ({ page }) => {
  await page.goto('/projects');
  await tab(page, 'Settings');
  await tab(page, 'Tools');
  await expect(page).toHaveURL('/');
  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto('/tool/offset');
  await tap(page, 'Back');
  await tap(page, /^Box fill/);
  await page.goBack();
  await expect(page.getByLabel('Search tools')).toBeVisible();
});

test('a bar carries the answer while the card is out of view, and leads to it', async ({
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 500 });
  await openAndFill(page, 'offset', { offsetIn: 6 });
  const bar = page.getByTestId('answer-bar');
  await expect(bar).toHaveText('12 in between marks, shrink 1 1/2 in');
  await bar.click();
  await expect(headline(page)).toBeInViewport();
  await expect(bar).toHaveCount(0);
});

for (const textSize of ['100%', '200%'])
  test(`nothing moves when the bar leaves at the end of a form, with text at ${textSize}`, async ({
    page,
  }) => {
    await page.setViewportSize({ width: 390, height: 700 });
    await page.goto('/tool/multifamily-optional');
    await page.addStyleTag({ content: `html { font-size: ${textSize} }` });
    const bar = page.getByTestId('answer-bar');
    await bar.click({ trial: true });
    const before = await card(page).evaluate((element) => {
      element.scrollIntoView();
      return element.getBoundingClientRect().y;
    });
    await expect(bar).toHaveCount(0);
    expect((await card(page).boundingBox()).y).toBeCloseTo(before, 0);
  });

test('the bar counts the warnings that are out of view, beside the form too', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 500 });
  await openAndFill(page, 'ampacity', { size: '6' });
  await card(page)
    .getByText(/, 2014$/)
    .scrollIntoViewIfNeeded();
  await expect(page.getByTestId('answer-bar')).toHaveText('65 A⚠ 1');
});
