const { expect } = require('@playwright/test');
const { optionFor } = require('../../utils/form/option');
const { pageAt } = require('../../utils/form/pages');
const { resolve } = require('../../utils/form/resolve');
const { findTool } = require('../../utils/tools/registry');

const shown = (locator) => locator.filter({ visible: true });
const tap = (page, name) => page.getByRole('button', { name, exact: true }).click();
const tab = (page, name) => page.getByRole('tab', { name }).click();
const pick = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const field = (page, path) => shown(page.getByTestId(`field-${path}`));
const headline = (page) => shown(page.getByTestId('result-headline'));
const card = (page) => shown(page.getByTestId('result-card'));
const picture = (page, info, name) =>
  page.screenshot({ path: `.cache/screens/${info.project.name}/${name}.png` });

/** What the headline's two lines read as, end to end. */
const headlineOf = ({ answer, detail = '' }) =>
  answer + detail.charAt(0).toUpperCase() + detail.slice(1);

async function setField(page, control, definition, value) {
  if (definition.kind === 'toggle') return control.getByRole('switch').setChecked(value);
  if (definition.kind === 'number' || definition.kind === 'text')
    return control.fill(value === definition.blankWord ? '' : String(value));
  const label = optionFor({ options: [], ...definition }, value)?.label ?? definition.blankLabel;
  if ((await control.getAttribute('role')) === 'radiogroup')
    return control.getByRole('radio', { name: label, exact: true }).click();
  await control.click();
  const options = page.getByRole('dialog').getByRole('button');
  if (definition.kind === 'earlier-row') return options.nth(1 + value).click();
  return options
    .and(page.getByLabel(label, { exact: true }))
    .or(options.filter({ has: page.getByText(label, { exact: true }) }))
    .first()
    .click();
}

async function openFolds(scope) {
  const closed = scope.getByRole('button', { name: /^More options/, expanded: false });
  while ((await closed.count()) > 0) await closed.first().click();
}

async function fillRows(page, path, definition, rows, turnTo) {
  for (const [index, row] of rows.entries()) {
    await turnTo(index);
    const list = field(page, path);
    const adders = definition.quickAdd ?? [{ label: `Add ${definition.noun}`, row: () => ({}) }];
    const adder = adders.find((each) => {
      const { kind, type } = each.row([]);
      return kind === row.kind && (type ?? row.type) === row.type;
    });
    if (index >= (definition.starters ?? definition.min ?? 0))
      await list
        .getByRole('button', { name: `+ ${adder.label}`, exact: true })
        .last()
        .click();
    const firstField = page.locator(`[data-testid^="field-${path}.${index}."]`);
    if ((await firstField.count()) === 0)
      await list
        .getByRole('button', { name: /^Edit / })
        .last()
        .click();
    await fillGroup(page, definition.row, row, `${path}.${index}.`);
  }
}

async function fillGroup(page, fields, inputs, prefix) {
  const applying = resolve(fields, inputs).shown.filter(([name]) => inputs[name] != null);
  // A field can reveal another, change its unit or limit its options, so those go first.
  const rank = ([, { kind, rejects, when }]) =>
    (({ number: 0.5, rows: 3 })[kind] ?? Number(!!rejects)) + Number(!!when);
  for (const [name, definition] of applying.sort((a, b) => rank(a) - rank(b))) {
    async function turnTo(index) {
      const step = pageAt(fields, inputs, [name, index]);
      if (step) await page.getByRole('tab', { name: new RegExp(`^${step}`) }).click();
      if (definition.more) await openFolds(page);
    }
    if (definition.kind === 'rows')
      await fillRows(page, prefix + name, definition, inputs[name], turnTo);
    else {
      await turnTo();
      await setField(page, field(page, prefix + name), definition, inputs[name]);
    }
  }
}

/** Enters inputs through the open tool's own controls. */
async function fillIn(page, toolId, inputs) {
  await expect(headline(page)).toBeVisible();
  await fillGroup(page, findTool(toolId).fields, inputs, '');
  await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
}

async function openAndFill(page, toolId, inputs) {
  await page.goto(`/tool/${toolId}`);
  await fillIn(page, toolId, inputs);
}

async function startSaving(page, name, newProject) {
  await tap(page, 'Save');
  await page.getByLabel('Name', { exact: true }).fill(name);
  if (!newProject) return;
  await tap(page, /^Project:/);
  await tap(page, 'New project');
  await page.getByLabel('New project name').fill(newProject);
}

/** Without `newProject`, it goes to the project last saved to. */
async function save(page, name, newProject) {
  await startSaving(page, name, newProject);
  await tap(page, 'Save to project');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

const stored = (page, key) => page.evaluate((name) => JSON.parse(localStorage.getItem(name)), key);

/** Puts data in storage as an earlier visit would have. Text is stored as it is. */
async function seed(page, data) {
  await page.goto('/');
  await page.evaluate((entries) => {
    for (const [key, value] of entries)
      localStorage.setItem(key, typeof value === 'string' ? value : JSON.stringify(value));
  }, Object.entries(data));
}

module.exports = {
  card,
  field,
  fillIn,
  headline,
  headlineOf,
  openAndFill,
  pick,
  picture,
  save,
  seed,
  shown,
  startSaving,
  stored,
  tab,
  tap,
};
