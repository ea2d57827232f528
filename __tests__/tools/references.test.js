import { NEC } from '@/utils/code/editions';
import { REFERENCES, searchSections } from '@/utils/reference/references';
import { CATALOG, searchCatalog } from '@/utils/tools/catalog';

const find = (id, query, year = '2014') =>
  searchSections(REFERENCES.get(id)(NEC[year]).sections, query).flatMap(({ entries }) => entries);

test.each(CATALOG.filter(({ screen }) => screen === 'reference'))(
  '$id has entries in each edition, named once each',
  ({ id, editions }) => {
    for (const year of editions) {
      const reference = REFERENCES.get(id)(NEC[year]);
      expect(JSON.stringify(reference)).not.toMatch(/NaN|undefined|null/);
      for (const { entries } of reference.sections) {
        expect(entries.length).toBeGreaterThan(0);
        expect(new Set(entries.map(({ title }) => title)).size).toBe(entries.length);
      }
    }
  },
);

test.each([
  ['receptacles', '14-50', /^14-50R/],
  ['receptacles', 'vehicle charger range', /^14-50R/],
  ['ratings', '601', /Fuses only/],
  ['cover-depth', 'building direct burial', /Raceway required/],
  ['pinouts', 't568b white/orange', /^Pin 1/],
  ['wire', 'ampacity copper 12 awg', /20 A at most/],
  ['conduit', '3/4 emt', /0\.533.*Over 2, 40%,0\.213/],
  ['boxes', '4x1-1/4 round', /#8,4\*/],
])('%s finds "%s"', (id, query, text) => {
  const [{ title, subtitle, facts }] = find(id, query);
  expect(`${title} ${subtitle} ${facts}`).toMatch(text);
});

test('a reference follows the edition', () => {
  const at60 = (year) => find('wire', 'ampacity copper 14 awg', year)[0].facts[0];
  expect([at60('2008'), at60('2014')]).toEqual([
    ['60 °C', '20 A'],
    ['60 °C', '15 A'],
  ]);
});

test.each([
  ['ufer', 'gec'],
  ['250.66', 'gec'],
  ['romex', 'box-fill'],
  ['rolling offset', 'compound-offset'],
  ['ohms law', 'power-wheel'],
  ['pipe fill', 'conduit-fill'],
  ['residential load', 'dwelling-standard'],
  ['trench', 'cover-depth'],
])('searching the tools for "%s" finds %s', (query, id) =>
  expect(searchCatalog(query).flatMap(({ tools }) => tools.map((def) => def.id))).toContain(id),
);
