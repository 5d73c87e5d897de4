import NetInfo from '@react-native-community/netinfo';
import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';

import { reachabilityChanged } from '@/api/client';
import type { Services } from '@/api/services';

import type { AppStore } from '.';
import type { Outbox } from './chat/outbox';

const PROBE_EVERY_MS = 3000;

/**
 * Keeps `connection.online` true exactly while our own server answers. The device's network state
 * and the socket only say when to ask it.
 */
export function watchConnection(
  store: AppStore,
  { backend, socket }: Services,
  outbox: Outbox,
): () => void {
  return setupListeners(store.dispatch, (dispatch, { onOnline, onOffline }) => {
    const isOnline = () => store.getState().connection.online;
    let wasOnline = isOnline();
    let isProbing = false;

    async function probe() {
      if (isProbing) return;
      isProbing = true;
      const { status } = await backend.send({ path: '/health' }, {});
      isProbing = false;
      dispatch(reachabilityChanged(status === 200));
    }

    function doubt() {
      socket.revive();
      if (!isOnline()) void probe();
    }

    // Left to its defaults, NetInfo would probe Google.
    NetInfo.configure({
      reachabilityUrl: `${backend.address}/health`,
      reachabilityShouldRun: () => false,
    });
    const whileOffline = setInterval(() => isOnline() || probe(), PROBE_EVERY_MS);
    const appState = AppState.addEventListener('change', (state) => state === 'active' && doubt());
    const stops = [
      () => clearInterval(whileOffline),
      () => appState.remove(),
      NetInfo.addEventListener(({ isConnected }) => (isConnected === false ? probe() : doubt())),
      socket.subscribe(({ type }) => {
        if (type === 'ready') dispatch(reachabilityChanged(true));
        if (type === 'disconnected') void probe();
      }),
      store.subscribe(() => {
        if (isOnline() === wasOnline) return;
        wasOnline = isOnline();
        dispatch(wasOnline ? onOnline() : onOffline());
        if (wasOnline) outbox.renewTries();
        socket.revive();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  });
}
