const { expect, test } = require('@playwright/test');
const { calculate } = require('../../utils/calculate');
const { CATALOG } = require('../../utils/tools/catalog');
const { fullestFor } = require('../cases/examples');
const {
  card,
  headline,
  headlineOf,
  openAndFill,
  pick,
  picture,
  save,
  tap,
  field,
} = require('./drive');

for (const { id } of CATALOG.filter(({ screen }) => screen === 'tool'))
  test(`${id} answers through its form, and reopens the same after the settings change`, async ({
    page,
  }, info) => {
    const { inputs } = fullestFor(id);
    const outcome = calculate(id, '2014', inputs);
    await openAndFill(page, id, inputs);
    await expect(headline(page)).toHaveText(headlineOf(outcome));
    await expect(card(page)).toContainText(outcome.reference);
    const work = await card(page).textContent();
    await picture(page, info, `tool-${id}`);
    await save(page, 'Saved one', 'Job');

    await page.evaluate(() => sessionStorage.clear());
    await page.goto('/settings');
    await pick(page, '2008');
    await pick(page, '°F');
    await field(page, 'ambientDefault').fill('115');
    await page.getByRole('tab', { name: 'Projects' }).click();
    await tap(page, /^Job/);
    await tap(page, /^Saved one/);
    await expect(card(page)).toHaveText(work);
  });
