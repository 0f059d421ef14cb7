import { screen, userEvent } from '@testing-library/react-native';
import { launchApp } from '../test/phone';
import { newMember, signInAs } from '../test/server';
import { sees } from '../test/user';

test('a slow tap opens a tab', async () => {
  await signInAs(await newMember());
  await launchApp();
  await userEvent.longPress(await screen.findByRole(/button|tab/, { name: /Team/ }), {
    duration: 700,
  });
  await sees('No team challenge right now.');
});
