import { useState } from 'react';
import { View } from 'react-native';
import type { Lookup } from '@/types/outcome';
import { NEC } from '@/utils/code/editions';
import type { Edition } from '@/utils/code/editions/years';
import { SHOWN_TABLES } from '@/utils/reference/shownTables';
import { Button } from '../ui/Button';
import { Card, Line } from '../ui/Card';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { layout } from '../ui/theme';

function Row({ cells, fill }: { cells: string[]; fill?: 'ground' | 'tint' }) {
  return (
    <Line role="row" fill={fill} style={layout.row}>
      {cells.map((cell, index) => (
        <Text
          key={index}
          role={fill === 'ground' ? 'columnheader' : 'cell'}
          variant="small"
          color="ink"
          style={[layout.fill, { minWidth: 0 }, fill === 'tint' && { fontWeight: '700' }]}
        >
          {cell}
        </Text>
      ))}
    </Line>
  );
}

/** The rows that were used, among their neighbors, opening to the whole table. */
export function TableExcerpt({ lookup, edition }: { lookup: Lookup; edition: Edition }) {
  const [isOpen, setOpen] = useState(false);
  const { title, columns, rows } = SHOWN_TABLES[lookup.table](NEC[edition]);
  const table = (reach: number) => (
    <View role="table" aria-label={title}>
      <Row cells={columns} fill="ground" />
      {rows.map(
        (cells, index) =>
          lookup.rows.some((used) => Math.abs(used - index) <= reach) && (
            <Row
              key={index}
              cells={cells}
              fill={lookup.rows.includes(index) ? 'tint' : undefined}
            />
          ),
      )}
    </View>
  );
  return (
    <>
      {table(1)}
      <Button
        look="link"
        label={`All of ${title}`}
        style={{ paddingHorizontal: 14 }}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Card>{table(Infinity)}</Card>
        </Sheet>
      )}
    </>
  );
}
