import type { ComponentProps } from 'react';
import { Button } from './Button';
import { Line } from './Card';
import { layout, useIsWide } from './theme';

/** The buttons at the foot of a screen. The last is its main action. */
export function ActionBar({ actions }: { actions: ComponentProps<typeof Button>[] }) {
  const style = useIsWide() ? { minWidth: 128 } : { flexGrow: 1 };
  return (
    <Line fill="surface" style={[layout.wrap, { justifyContent: 'flex-end' }]}>
      {actions.map((action, index) => (
        <Button
          key={action.label}
          look={index === actions.length - 1 ? 'primary' : 'outline'}
          style={style}
          {...action}
        />
      ))}
    </Line>
  );
}
