import { act, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { setNetwork } from '../../../__mocks__/@react-native-community/netinfo';
import { launchApp } from '../../test/phone';

test('emergency help works signed out and offline, and follows the chosen country', async () => {
  await launchApp();
  await act(async () => setNetwork({ isConnected: false, isInternetReachable: false }));
  await userEvent.press(await screen.findByRole('button', { name: 'Need urgent help?' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Call 116 123' }));
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:116123');

  await userEvent.press(screen.getByRole('button', { name: /Country/ }));
  await userEvent.press(screen.getByRole('radio', { name: 'Australia' }));
  await userEvent.press(screen.getByRole('button', { name: 'Call 000' }));
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:000');

  await userEvent.press(screen.getByRole('button', { name: /Country/ }));
  await userEvent.press(screen.getByRole('radio', { name: 'Somewhere else' }));
  expect(screen.getByText('Call your local emergency number.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Call/ })).toBeNull();
});
