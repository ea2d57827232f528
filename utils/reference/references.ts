import type { Entry, Reference } from '@/types/reference';
import { COVER_CIRCUITS, COVER_METHODS } from '@/utils/code/cover';
import type { Nec } from '@/utils/code/editions';
import { labelled } from '@/utils/form/fields';
import { show } from '@/utils/format/quantity';
import { matcher } from '@/utils/search';
import { boxReference, ringReference } from './boxes';
import { conduitReference, wireReference } from './conduitAndWire';
import { pinoutReference, receptacleReference } from './devices';

const depth = (inches: number | null) =>
  inches === null ? 'Raceway required' : show(inches, 'decimalInches');

const coverReference = ({ tables: { coverDepth } }: Nec): Reference => ({
  notes: [
    `Cover is from the top of the cable or raceway to the finished surface, for up to ${coverDepth.rows[0]?.maxVolts} V. Where a method and a circuit both apply, the shallower holds.`,
  ],
  sections: coverDepth.rows.map((row) => ({
    title: row.label,
    citation: coverDepth.citation,
    entries: [
      ...labelled(COVER_METHODS).map(({ value, label }) => ({
        title: `${label}: ${depth(row[value])}`,
      })),
      ...(['residential-gfci', 'low-voltage'] as const).map((circuit): Entry => ({
        title: COVER_CIRCUITS[circuit].label,
        facts: [
          ['Cable', depth(row[circuit].cable)],
          ['In a raceway', depth(row[circuit].raceway)],
        ],
      })),
    ],
  })),
});

const ratingReference = ({ tables: { overcurrentRatings } }: Nec): Reference => ({
  notes: ['Each is standard for both fuses and inverse time breakers, unless marked.'],
  sections: [
    {
      title: 'Standard ratings',
      citation: overcurrentRatings.citation,
      entries: overcurrentRatings.rows.map(({ amps, breaker }) => ({
        title: `${amps} A`,
        subtitle: breaker ? undefined : 'Fuses only',
      })),
    },
  ],
});

export const REFERENCES = new Map<string, (nec: Nec) => Reference>([
  ['boxes', boxReference],
  ['rings', ringReference],
  ['conduit', conduitReference],
  ['wire', wireReference],
  ['cover-depth', coverReference],
  ['receptacles', receptacleReference],
  ['pinouts', pinoutReference],
  ['ratings', ratingReference],
]);

/** The sections with an entry that matches, cut down to those entries. */
export function searchSections(sections: Reference['sections'], query: string) {
  const matches = matcher(query);
  return sections
    .map((section) => ({
      ...section,
      entries: section.entries.filter(({ title, subtitle = '' }) =>
        matches(`${section.title} ${title} ${subtitle}`),
      ),
    }))
    .filter(({ entries }) => entries.length > 0);
}
