const { default: Axe } = require('@axe-core/playwright');
const { expect, test } = require('@playwright/test');
const { CATALOG, pathOf } = require('../../utils/tools/catalog');
const { fullestFor } = require('../cases/examples');
const sample = require('../storage/samples/format-1.json');
const { field, headline, openAndFill, picture, seed, shown, tap } = require('./drive');

const [calc] = sample.savedCalcs;
const at =
  (path, ...taps) =>
  async (page) => {
    await page.goto(path);
    await shown(page.locator('#root').getByRole('heading')).first().waitFor();
    for (const name of taps) await tap(page, name);
  };

const SCREENS = {
  home: at('/'),
  edition: at('/', /^NEC/),
  settings: at('/settings'),
  projects: at('/projects'),
  project: at('/projects/p1'),
  rename: at('/projects/p1', 'Rename this project'),
  delete: at('/projects/p1', 'Delete this project'),
  save: at('/projects/p1', /^Kitchen/, 'Save'),
  'read-only': at('/projects/p1', /^Later/),
  'not-found': at('/nowhere'),
  'size-grid': at('/tool/ampacity', /^Wire size:/),
  'box-list': at('/tool/box-capacity', /^Box:/),
  'whole-table': at('/projects/p1', /^Kitchen/, /^All of Table 250.122/),
  'bad-input': (page) => openAndFill(page, 'offset', { offsetIn: '31/2' }),
  overfilled: (page) =>
    openAndFill(page, 'conduit-fill', { tradeSize: '1/2', wires: [{ size: '6', count: 9 }] }),
  ...Object.fromEntries(
    CATALOG.map((def) => [
      `${def.screen}-${def.id}`,
      def.screen === 'tool'
        ? (page) => openAndFill(page, def.id, fullestFor(def.id).inputs)
        : at(pathOf(def)),
    ]),
  ),
};

/** Text that runs off the side of the screen, or out of its control. A drawing may scroll sideways. */
const spills = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('[dir=auto]:not(input)')]
      .filter((text) => text.checkVisibility() && !text.closest('[role=img], [aria-hidden=true]'))
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        const frame = (
          text.closest('button, [role=radio], [role=tab]') ?? document.body
        ).getBoundingClientRect();
        return left < frame.left - 1 || right > Math.min(frame.right, innerWidth) + 1;
      })
      .map((text) => text.textContent),
  );

for (const [name, open] of Object.entries(SCREENS))
  test(`${name}: axe finds nothing, and nothing spills when narrow or enlarged`, async ({
    page,
  }, info) => {
    await seed(page, {
      projects: sample.projects,
      savedCalcs: [calc, { ...calc, id: 'c2', name: 'Later', codeEdition: '2026' }],
    });
    await open(page);
    await page.mouse.move(0, 0);
    const { violations } = await new Axe({ page }).analyze();
    expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);

    if (info.project.name === 'phone') await page.setViewportSize({ width: 320, height: 640 });
    await expect.poll(() => spills(page)).toEqual([]);
    await page.addStyleTag({ content: 'html { font-size: 200% }' });
    await expect.poll(() => spills(page)).toEqual([]);
    await picture(page, info, `large-${name}`);
  });

test('a calculation is found, filled in and saved by keyboard alone', async ({ page }) => {
  async function reach(target, key) {
    await target.waitFor();
    for (
      let stops = 0;
      !(await target.evaluate((each) => each === document.activeElement));
      stops++
    ) {
      expect(stops).toBeLessThan(80);
      await page.keyboard.press('Tab');
    }
    if (key) await page.keyboard.press(key);
  }
  const button = (name) => page.getByRole('button', { name, exact: true });

  await page.goto('/');
  await reach(page.locator('#root').getByLabel('Search tools'));
  await page.keyboard.type('max wires');
  await reach(button(/^Max wires in/), 'Enter');
  await reach(field(page, 'tradeSize'), 'Enter');
  await page.getByRole('dialog').waitFor();
  await page.keyboard.press('Escape');
  await expect(field(page, 'tradeSize')).toBeFocused();
  await page.keyboard.press('Space');
  await reach(button('1/2 in'), 'Enter');
  await reach(page.getByRole('switch'), 'Space');
  await reach(field(page, 'size'), 'Enter');
  await reach(button('12 AWG'), 'Enter');
  await expect(headline(page)).toContainText('13 wires');
  await reach(button('Save'), 'Enter');
  await reach(page.getByLabel('Name', { exact: true }));
  await page.keyboard.type('Nipple');
  await reach(page.getByLabel('New project name'));
  await page.keyboard.type('Job');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Saved to Job')).toBeVisible();
  await reach(page.getByRole('radio', { name: 'Percent full' }), 'Space');
  await expect(page).toHaveURL('/tool/conduit-fill');
});
