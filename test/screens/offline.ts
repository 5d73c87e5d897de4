import { expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { goTo, letPass, newPhone, press, signIn } from './support/renderApp';

const NOT_SENT = 'Not sent — tap to retry';

async function write(text) {
  fireEvent.changeText(await screen.findByLabelText('Write a message'), text);
  await press('Send');
  await screen.findByText(text);
}

const textsOn = ({ data }) => data.threads[0].messages.map(({ text }) => text);

test('after a cold start offline, what was seen opens read-only and an unsent message still goes', async () => {
  const { launch, backend, listingId, threadId, sellerWrites, loseSignal, regainSignal } =
    await newPhone();
  launch();
  await screen.findByText('3.04 ct Sapphire');
  await goTo('/messages');
  await press(/It is unheated/);
  await write('Which lab?');
  await screen.findByLabelText('Sent');
  await loseSignal();
  await write('We will take it.');
  screen.unmount();

  sellerWrites('GRS.');
  launch();
  expect(await screen.findByText('3.04 ct Sapphire')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  await goTo(`/stone/${listingId}`);
  expect(await screen.findByLabelText('Message seller')).toBeDisabled();
  expect(screen.getByText('This needs a connection.')).toBeOnTheScreen();
  await goTo(`/chat/${threadId}`);
  await letPass(5);
  for (const text of ['It is unheated.', 'Which lab?', 'We will take it.', NOT_SENT])
    expect(screen.getByText(text)).toBeOnTheScreen();

  await regainSignal();
  expect(await screen.findByText('GRS.')).toBeOnTheScreen();
  expect(screen.queryByText('Offline')).toBeNull();
  expect(screen.queryByText(NOT_SENT)).toBeNull();
  expect(textsOn(backend)).toEqual(['It is unheated.', 'Which lab?', 'GRS.', 'We will take it.']);
});

test('frames that are lost or doubled leave each message shown once, even if the catch-up first fails', async () => {
  const { launch, backend, socket, threadId, sellerWrites } = await newPhone();
  launch(`/chat/${threadId}`);
  await screen.findByText('It is unheated.');
  await letPass(1);
  sellerWrites('Lost on the way');
  const doubled = sellerWrites('Heard twice');
  backend.misbehave(/messages/, { status: 500 });
  await act(async () => socket.emit(...doubled, ...doubled));
  await letPass(1);
  expect(socket.sent.at(-1)).toMatchObject({ type: 'thread:read', seq: 1 });

  backend.recover();
  await act(async () => socket.emit({ type: 'pong' }));
  expect(await screen.findByText('Lost on the way')).toBeOnTheScreen();
  expect(screen.getAllByText('Heard twice')).toHaveLength(1);
  expect(socket.sent.at(-1)).toMatchObject({ type: 'thread:read', seq: 3 });
});

test('an unsent message outlasts an expired token, and a tap sends it', async () => {
  const { launch, backend, socket, buyer, threadId } = await newPhone();
  socket.answer = ({ clientId }) => [
    { type: 'error', status: 401, code: 'sign_in_required', clientId },
  ];
  launch(`/chat/${threadId}`);
  await write('Still there?');
  backend.endSessions();
  await letPass(3);
  await signIn(buyer);
  await screen.findByText('3.04 ct Sapphire');
  await goTo(`/chat/${threadId}`);
  await letPass(5);

  socket.answer = backend.answerFrame;
  await press(NOT_SENT);
  expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
  expect(textsOn(backend)).toEqual(['It is unheated.', 'Still there?']);
});

test('signing out warns of unsent messages, and then leaves nothing on the phone', async () => {
  const { launch, threadId, loseSignal } = await newPhone();
  const everythingStored = async () =>
    String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  launch(`/chat/${threadId}`);
  await screen.findByText('It is unheated.');
  await loseSignal();
  await write('Our limit is 4,600.');
  fireEvent.changeText(screen.getByLabelText('Write a message'), 'A draft');
  await goTo('/account');
  await letPass(1);
  const secrets = ['It is unheated.', 'Our limit', 'A draft', 'Loupe & Tongs'];
  for (const secret of secrets) expect(await everythingStored()).toContain(secret);

  await press(/Sign out/);
  expect(await screen.findByText(/1 message has not been sent yet/)).toBeOnTheScreen();
  await press(/Discard/i);
  await screen.findByLabelText('Work email');
  await letPass(1);
  for (const secret of secrets) expect(await everythingStored()).not.toContain(secret);
});
