import Constants from 'expo-constants';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { changeSettings, setDefaultEdition, useSettings } from '@/hooks/useSettings';
import type { OptionValue } from '@/types/field';
import { EDITIONS } from '@/utils/code/editions/years';
import { named } from '@/utils/form/fields';
import { readQuantity } from '@/utils/form/parse';
import { convertedTo } from '@/utils/format/temperature';
import { ambientField, TEMP_UNITS } from '@/utils/tools/temperatureFields';
import { Control } from '../fields/Control';
import { TabScreen } from '../tool-list/Tabs';
import { Card, Line } from '../ui/Card';
import { Labelled, Toggle } from '../ui/Labelled';
import { type PickProps, Segmented } from '../ui/Segmented';
import { Text } from '../ui/Text';
import { layout } from '../ui/theme';
import { BendDisplay } from './BendDisplay';

const AMBIENT = {
  ...ambientField,
  label: 'Ambient default',
};

const ABOUT = [
  'This is a design aid. The code adopted where you work, and your inspector, govern.',
  'Most places now enforce a later edition than 2014 or 2008.',
  'NFPA, which owns the names National Electrical Code and NEC, has no part in this app.',
  'It works offline, and everything you save stays on this device.',
];

const Choice = <T extends OptionValue>(props: PickProps<T>) => (
  <Labelled label={props.label}>
    <Segmented {...props} />
  </Labelled>
);

/** Holds the text being typed. The setting changes only while that is a temperature. */
function AmbientDefault() {
  const { tempUnit, ambientDefault } = useSettings();
  const [text, setText] = useState<unknown>(ambientDefault);
  const read = (raw: unknown) => readQuantity(AMBIENT, raw, { tempUnit });
  const reading = read(text);
  return (
    <Control
      field={AMBIENT}
      help="What a new ampacity form starts with"
      value={text}
      unit={tempUnit}
      isOptional={false}
      error={'problem' in reading ? reading.problem : undefined}
      testID="field-ambientDefault"
      siblings={() => ({ tempUnit })}
      onChange={(typed) => {
        setText(typed);
        const next = read(typed);
        if ('value' in next) changeSettings({ tempUnit, ambientDefault: next.value });
      }}
    />
  );
}

export function SettingsScreen() {
  const settings = useSettings();
  return (
    <TabScreen title="Settings">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.page, layout.column]}
      >
        <Choice
          label="Default edition"
          options={named(EDITIONS)}
          value={settings.defaultEdition}
          onChange={setDefaultEdition}
        />
        <Choice
          label="Temperature unit"
          options={TEMP_UNITS}
          value={settings.tempUnit}
          onChange={(tempUnit) =>
            tempUnit !== settings.tempUnit &&
            changeSettings({
              tempUnit,
              ambientDefault: convertedTo(tempUnit, settings.ambientDefault),
            })
          }
        />
        <AmbientDefault key={settings.tempUnit} />
        <BendDisplay />
        <Choice
          label="Round fractions to"
          options={named([8, 16], (denominator) => `1/${denominator}`)}
          value={settings.fractionDenominator}
          onChange={(fractionDenominator) => changeSettings({ fractionDenominator })}
        />
        <Toggle
          label="Crash reports"
          help="Allow reports of errors. This version sends none"
          isOn={settings.crashReports}
          onChange={(crashReports) => changeSettings({ crashReports })}
        />
        <Card>
          <Line style={{ gap: 8, paddingVertical: 14 }}>
            <Text role="heading" aria-level={2} variant="strong">
              About
            </Text>
            {ABOUT.map((line) => (
              <Text key={line}>{line}</Text>
            ))}
            <Text variant="small">Version {Constants.expoConfig?.version}</Text>
          </Line>
        </Card>
      </ScrollView>
    </TabScreen>
  );
}
