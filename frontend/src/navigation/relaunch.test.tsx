import { screen } from '@testing-library/react-native';
import { navigationRef } from './navigate';
import { launchApp } from '../test/phone';

test('a link opens after Android has closed the window and kept the JavaScript', async () => {
  await launchApp();
  await screen.findAllByRole('button');
  await screen.unmount();
  await launchApp('respite://invite/ABCD2345');
  await screen.findAllByRole('button');
  expect(navigationRef.getCurrentRoute()?.name).toBe('Invite');
});
