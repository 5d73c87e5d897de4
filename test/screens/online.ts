import { describe, expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';

import { goTo, letPass, newPhone, press, signIn } from './support/renderApp';

const TOO_SLOW = 'The server is taking too long. Try again.';

async function expectToRender(screens) {
  for (const [href, text] of Object.entries(screens)) {
    await goTo(href);
    expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
  }
}

describe('the main screens render', () => {
  const WANTED = {
    species: 'sapphire',
    caratMin: 2,
    caratMax: 4,
    deadline: new Date(Date.now() + 864e6).toISOString().slice(0, 10),
  };

  test('for a buyer', async () => {
    const { launch, buyer, listingId, threadId } = await newPhone();
    buyer.post('/requirements', WANTED);
    launch();
    expect(await screen.findByText('3.04 ct Sapphire')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Messages, 1 unread')).toBeOnTheScreen();
    await expectToRender({
      '/finder': '2–4 ct',
      '/messages': 'It is unheated.',
      '/account': 'Sign out',
      '/finder/new': 'Deadline',
      [`/stone/${listingId}`]: 'Message seller',
      [`/chat/${threadId}`]: 'New messages',
    });
  });

  test('for a seller', async () => {
    const { launch, buyer, listingId } = await newPhone('seller');
    buyer.post('/requirements', WANTED);
    buyer.post('/events', { type: 'view', listingId });
    launch('/seller');
    expect(await screen.findByText('My listings')).toBeOnTheScreen();
    await expectToRender({
      '/seller/stock': '3.04 ct Sapphire',
      '/seller/analytics': 'Saves',
      '/seller/incoming': '2–4 ct',
      '/seller/edit/new': 'Publish',
    });
  });
});

describe('a slow server', () => {
  test('leaves the sign-in form filled in, with a retry message', async () => {
    const { launch, backend, buyer } = await newPhone('nobody');
    backend.misbehave(/login/, { delayMs: 60_000 });
    launch();
    await signIn(buyer);
    await letPass(10);
    expect(await screen.findByText(TOO_SLOW)).toBeOnTheScreen();
    expect(screen.getByLabelText('Work email')).toHaveDisplayValue(buyer.email);
  });

  test('shows a skeleton until the threads come', async () => {
    const { launch, backend } = await newPhone();
    backend.misbehave(/threads/, { delayMs: 3000 });
    launch('/messages');
    await screen.findByLabelText('Company or stock number');
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    await letPass(3);
    expect(await screen.findByText('It is unheated.')).toBeOnTheScreen();
  });
});

test('a failing server is named as such, and a retry recovers', async () => {
  const { launch, backend } = await newPhone();
  backend.misbehave(/threads/, { status: 500 });
  launch('/messages');
  await screen.findByLabelText('Company or stock number');
  await letPass(1);
  expect(screen.getByText('Something went wrong on our side. Try again.')).toBeOnTheScreen();
  expect(screen.queryByText('Offline')).toBeNull();
  backend.recover();
  await press('Try again');
  expect(await screen.findByText('It is unheated.')).toBeOnTheScreen();
});

test('a refusing server’s message replaces what was on the screen', async () => {
  const { launch, backend, socket } = await newPhone();
  launch('/messages');
  await screen.findByText('It is unheated.');
  backend.misbehave(/threads/, { status: 403 });
  await act(async () => socket.emit({ type: 'ready' }));
  expect(await screen.findByText('This needs an active subscription.')).toBeOnTheScreen();
  expect(screen.queryByText('It is unheated.')).toBeNull();
});
