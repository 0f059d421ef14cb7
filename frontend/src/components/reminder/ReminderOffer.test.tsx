import { screen } from '@testing-library/react-native';
import { request } from 'react-native-permissions';
import { renderPart } from '../../test/phone';
import { sampleMember } from '../../test/sampleMember';
import { press, sees } from '../../test/user';
import { ReminderOffer } from './ReminderOffer';

test('a reminder chosen in a browser is explained on the phone, and asked for once', async () => {
  await renderPart(<ReminderOffer />, sampleMember({ reminderTime: '21:00' }));
  await sees('Your daily reminder at 21:00 needs notifications on this phone.');
  expect(request).not.toHaveBeenCalled();
  await press('Allow notifications');
  expect(request).toHaveBeenCalledWith('notifications');
  expect(screen.queryByRole('button')).toBeNull();
});
