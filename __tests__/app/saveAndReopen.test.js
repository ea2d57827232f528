import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { findToolDef } from '@/utils/tools/catalog';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));

async function tap(text) {
  const target = await screen.findByText(text);
  await act(async () => fireEvent.press(target));
}

test('a calculation survives a failed write, is saved on retry, and reopens', async () => {
  findToolDef('gec-dc').editions = ['2008'];
  renderRouter('./app');
  expect(await screen.findByText('Not available for this edition')).toBeDisabled();
  await tap('Equipment grounding conductor');
  fireEvent.changeText(await screen.findByTestId('field-deviceAmps'), '200');
  await tap('Save');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Kitchen feeder');
  fireEvent.changeText(screen.getByLabelText('New project name'), 'Job A');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk'));
  await tap('Save to project');
  await screen.findAllByText('Could not save; try again');
  await tap('Save to project');
  await screen.findByText('Saved to Job A');
  fireEvent.changeText(screen.getByTestId('field-deviceAmps'), '15');
  act(() => router.replace('/projects'));
  await tap('Job A');
  await tap('Kitchen feeder');
  expect(await screen.findByTestId('field-deviceAmps')).toHaveDisplayValue('200');
  expect(screen.getByTestId('result-headline')).toHaveTextContent('6 AWG copper');
});
