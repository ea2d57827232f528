import { changeSettings, useSettings } from '@/hooks/useSettings';
import { labelled } from '@/utils/form/fields';
import { Labelled } from '../ui/Labelled';
import { Segmented } from '../ui/Segmented';

const DISPLAYS = labelled({ fraction: 'Fractions', decimal: 'Decimals' });

export function BendDisplay() {
  const label = 'Show inches as';
  const value = useSettings((settings) => settings.bendDisplay);
  return (
    <Labelled label={label}>
      <Segmented
        label={label}
        options={DISPLAYS}
        value={value}
        onChange={(bendDisplay) => changeSettings({ bendDisplay })}
      />
    </Labelled>
  );
}
