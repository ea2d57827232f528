const { expect, test } = require('@playwright/test');
const { picture } = require('./drive');

const GEC = /^Grounding electrode/;
const EGC = /^Equipment grounding/;
const wire = (size) => [/^Wire size: Choose/, new RegExp(`^${size}`)];
const type = (name, text) => (page) => page.getByTestId(`field-${name}`).fill(text);
const pick = (name) => (page) => page.getByRole('radio', { name, exact: true }).first().click();
const perPhase = (count) => type('supply.0.count', count);
const add = (names) => names.split(',').map((name) => `+ ${name}`);

const JOBS = {
  house: [[GEC, ...wire('4/0'), pick('Al'), ...add('Rod,Rod')], '6 AWG Cu to rod 1 and rod 2'],
  plant: [
    [
      GEC,
      ...wire('600'),
      perPhase('10'),
      ...add('Water pipe,Concrete,Steel,Rod,Rod,Rod,Other,Concrete'),
    ],
    '3/0 AWG copper',
  ],
  'main jumper': [
    [GEC, ...wire('600'), perPhase('10'), 'Size the main bonding jumper'],
    '750 kcmil copper',
  ],
  'load only': [
    [GEC, ...wire('500'), 'Clear Supply wires', /^More options/, type('loadAmps', '200A')],
    '4 AWG copper',
  ],
  receptacles: [
    [EGC, type('deviceAmps', '20'), /^Hot wire:/, /^12 AWG/, /^All of Table 250.122/, 'Close'],
    '12 AWG copper',
  ],
  range: [
    [EGC, type('deviceAmps', '50'), /^Hot wire:/, /^6 AWG/, pick('60 °C, NM or UF')],
    '10 AWG copper',
  ],
  taps: [[/^Common electrode/, ...wire('3/0'), ...wire('3/0')], 'taps of 4 AWG and 4 AWG'],
  battery: [
    [/^DC electrode/, /^Largest dc wire/, /^4\/0/, /^Electrode:/, /^Ground rod/],
    '6 AWG copper',
  ],
  shared: [
    [
      /^Shared/,
      type('circuits.0.deviceAmps', '20'),
      '+ Add circuit',
      type('circuits.1.deviceAmps', '100'),
    ],
    '8 AWG copper',
  ],
  gas: [
    [/^Bonding jumpers/, /^Jumper:/, /^Gas or other/, type('deviceAmps', '30')],
    '10 AWG copper',
  ],
};

for (const [job, [actions, answer]] of Object.entries(JOBS))
  test(`job: ${job}`, async ({ page }, info) => {
    await page.goto('/');
    for (const action of actions)
      await (typeof action === 'function'
        ? action(page)
        : page.getByRole('button', { name: action }).first().click());
    const headline = page.getByTestId('result-headline').last();
    await expect(headline).toContainText(answer);
    await headline.evaluate((element) => element.scrollIntoView());
    await picture(page, info, `job-${job}`);
  });
