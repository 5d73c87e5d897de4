import { randomUUID } from 'node:crypto';

import { jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { setItemAsync } from 'expo-secure-store';

import { AppProviders } from '@/components/shell/AppProviders';
import { memoryBackend } from '@/test/fakes/memoryBackend';
import { FAKE_PASSWORD } from '@/test/fakes/routes/members';
import { scriptedSocket } from '@/test/fakes/scriptedSocket';

// Timers are Jest's fake ones, so this costs no real time.
configure({ asyncUtilTimeout: 2000 });

const SAPPHIRE = {
  ...{ species: 'sapphire', shape: 'oval', carat: 3.04, colour: 'blue', clarity: 'eye_clean' },
  ...{ price: 5000, currency: 'USD', market: 'LK', photos: ['/photos/cover'], status: 'active' },
};

export const letPass = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
export const goTo = (href) => act(async () => router.navigate(href));

/** Presses a control, and lets what that starts run as far as it can without waiting. */
export async function press(name) {
  const control = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(control));
  await letPass(0);
}

export async function signIn({ email }) {
  fireEvent.changeText(await screen.findByLabelText('Work email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), FAKE_PASSWORD);
  await press('Sign in');
}

/** A new phone, and a fake server where a seller has written to a buyer about a sapphire. */
export async function newPhone(signedInAs = 'buyer') {
  const backend = memoryBackend();
  const socket = scriptedSocket(backend.answerFrame);
  const buyer = backend.enrol();
  const seller = backend.enrol({
    plan: 'pro',
    sellerStatus: 'approved',
    companyName: 'Facet House',
  });
  const { id: listingId } = seller.post(`/listings/${randomUUID()}`, SAPPHIRE);
  const { id: threadId } = buyer.post('/threads', { listingId });
  /** Gives the frames that announce it, for the test to emit or to lose. */
  const sellerWrites = (text) =>
    backend.answerFrame({ type: 'message:send', threadId, clientId: text, text }, seller.token);
  sellerWrites('It is unheated.');

  await AsyncStorage.clear();
  const token = JSON.stringify({ buyer, seller }[signedInAs]?.token ?? null);
  await setItemAsync('brifka.session', JSON.stringify({ token }));
  const services = { backend, socket };
  const wrapper = ({ children }) => <AppProviders services={services}>{children}</AppProviders>;

  return {
    ...{ backend, socket, buyer, seller, listingId, threadId, sellerWrites },
    /** Starts the whole app cold, from what the phone has stored. */
    launch: (initialUrl = '/') => renderRouter('./app', { initialUrl, wrapper }),
    async loseSignal() {
      backend.misbehave(/./, { unreachable: true });
      await act(async () => socket.drop());
    },
    async regainSignal() {
      backend.recover();
      await act(async () => socket.restore());
    },
  };
}
