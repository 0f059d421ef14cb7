import { chatApi } from '@respite/core/chat/chat-api';
import { chatEvents, type Message } from '@respite/core/chat/message';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { store } from '../../store';
import { drafted } from '../../store/chat';
import { otherDevice } from '../../test/otherDevice';
import { launchApp, openLink } from '../../test/phone';
import { setOnline } from '../../test/player';
import { clientOf, newCare, signInAs } from '../../test/server';
import { fill, press, sees } from '../../test/user';

const { sound } =
  require('react-native-nitro-sound') as typeof import('../../../__mocks__/react-native-nitro-sound');
const { disk } = require('react-native-fs') as typeof import('../../../__mocks__/react-native-fs');
const { permissionPrompts } = require('react-native-permissions');

test('a member writes and speaks, plays the stored clip, and is told of the reply', async () => {
  const { member, therapist } = await newCare();
  const { socket, call } = otherDevice(therapist);
  const heard: Message[] = [];
  socket.on(
    chatEvents.new.name,
    (message) => message.senderId === member.user.id && heard.push(message),
  );
  permissionPrompts.answered('microphone', 'granted');
  await signInAs(member);
  await launchApp('respite://chat');

  await fill('Message', 'I cannot sleep');
  await press('Send');
  // As a screen reader does it, without holding.
  const record = await screen.findByRole('button', { name: 'Record a voice message' });
  await fireEvent(record, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  await sees(/^0:0[2-9]$/);
  await press('Send');
  await waitFor(() =>
    expect(heard).toMatchObject([{ body: 'I cannot sleep' }, { kind: 'voice', durationSec: 2 }]),
  );
  await waitFor(() => expect(screen.getAllByText(/^Sent /)).toHaveLength(2));

  await press('Play voice message, 2 seconds');
  await waitFor(() => expect(sound.playing.size).toBe(1));
  const [player] = sound.playing;
  expect(player!.file).toEqual({ path: expect.stringMatching(/\.mp4$/), content: sound.spoken });
  await act(async () => player!.onProgress!({ currentPosition: 1000 }));
  await sees('0:01');
  await act(async () => player!.onEnd!());
  await waitFor(() => expect(sound.playing.size).toBe(0));
  expect([...disk.files.keys()]).toEqual([]);

  const { conversationId } = heard[0]!;
  const reply = { conversationId, clientId: conversationId, kind: 'text', body: 'Tell me more' };
  socket.emit(chatEvents.send.name, reply);
  await sees('Tell me more');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    `New message from ${therapist.user.firstName}`,
  );
  expect(await call(chatApi.conversation, { params: { id: conversationId } })).toMatchObject({
    unread: 2,
    waitingSince: null,
  });
});

test('a draft for a therapist who has left is there in the new thread', async () => {
  await signInAs((await newCare()).member);
  store.dispatch(drafted({ conversationId: 'ended', text: 'Half a thought' }));
  await launchApp('respite://chat');
  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('offline, a therapist can reply in a thread that they had not opened', async () => {
  const { member, therapist } = await newCare();
  const [thread] = (await clientOf(member).call(chatApi.conversations)).items;
  await signInAs(therapist);
  await launchApp();
  await screen.findAllByText('No messages yet');
  await setOnline(false);
  await openLink(`respite://conversations/${thread!.id}`);
  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});
