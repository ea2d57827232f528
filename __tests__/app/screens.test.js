import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Modal, Share } from 'react-native';
import { Control } from '@/components/fields/Control';
import { useDrafts } from '@/hooks/useDrafts';
import { crashReporter } from '@/utils/platform/crashReporter';
import { findTool } from '@/utils/tools/registry';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@/components/fields/Control', () => ({
  Control: jest.fn(jest.requireActual('@/components/fields/Control').Control),
}));

const tap = async (text) => fireEvent.press(await screen.findByText(text));
const type = async (name, text) =>
  fireEvent.changeText(await screen.findByTestId(`field-${name}`), text);
const open = (initialUrl) => renderRouter('./app', { initialUrl });

beforeEach(() => useDrafts.setState({}, true));

test('Share sends what is on screen, and only a failure shows a toast', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  open('/tool/offset');
  await type('offsetIn', '6');
  await type('offsetIn', '3.33');
  await tap('Share');
  await act(async () => {});
  expect(share.mock.calls[0][0].message).toMatch(
    /Answer: 6 11\/16 in between marks.*Offset height: 3.33 in/s,
  );
  expect(screen.queryByText(/Could not share/)).toBeNull();
  share.mockRejectedValue(new Error('no'));
  await tap('Share');
  expect(await screen.findByText('Could not share; try again')).toBeTruthy();
});

test('a key re-renders its own field and no other', async () => {
  open('/tool/voltage-drop');
  await type('loadAmps', '1');
  Control.mockClear();
  await type('loadAmps', '12');
  expect(Control.mock.calls.map(([{ testID }]) => testID)).toEqual(['field-loadAmps']);
});

test('so does a key among 50 open load rows', async () => {
  const loads = Array(50).fill({ kind: 'cooking', ratingVa: '3000' });
  const touched = loads.map((_, index) => `loads.${index}`);
  useDrafts.setState({ dwelling: { inputs: { areaFt2: '2400', loads }, touched } });
  open('/tool/dwelling-standard');
  await tap('Cooking');
  await type('loads.49.ratingVa', '400');
  expect(screen.getAllByTestId(/ratingVa$/)).toHaveLength(50);
  Control.mockClear();
  await type('loads.49.ratingVa', '4000');
  expect(Control.mock.calls.map(([{ testID }]) => testID)).toEqual(['field-loads.49.ratingVa']);
}, 60_000);

test('a fraction key keeps the whole inches, and a preset key replaces the number', async () => {
  open('/tool/offset');
  for (const [typed, keyed] of [
    ['', '1/2'],
    ['0.25', '1/2'],
    ['3 1/8', '3 1/2'],
  ]) {
    await type('offsetIn', typed);
    fireEvent.press(screen.getByLabelText('Offset height: 1/2'));
    expect(screen.getByTestId('field-offsetIn').props.value).toBe(keyed);
  }
  await tap('22.5°');
  expect(screen.getByLabelText('Bend angle').props.value).toBe('22.5');
});

test('the system’s back button closes a sheet', async () => {
  open('/tool/ampacity');
  fireEvent.press(await screen.findByTestId('field-size'));
  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  expect(screen.queryByText('Close')).toBeNull();
});

test('a broken screen leaves the app working, and is reported only after opting in', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const record = jest.spyOn(crashReporter, 'record');
  const failure = new Error('broken');
  jest.spyOn(findTool('impedance'), 'run').mockImplementation(() => {
    throw failure;
  });
  open('/');
  act(() => router.push('/tool/impedance'));
  await screen.findByText('Something went wrong');
  expect(record).not.toHaveBeenCalled();

  fireEvent.press(screen.getByLabelText('Back'));
  await tap('Settings');
  fireEvent(await screen.findByLabelText('Crash reports'), 'valueChange', true);
  act(() => router.push('/tool/impedance'));
  await screen.findByText('Something went wrong');
  expect(record.mock.calls).toEqual([[failure]]);
});
