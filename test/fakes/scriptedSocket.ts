/**
 * A `ChatSocket` that a test plays: it emits the frames given, and drops when told.
 * `answer(frame, token)` gives the frames with which the server replies to one that is sent.
 */
export function scriptedSocket(answer = (_frame, _token) => []) {
  const listeners = new Set<(frame: unknown) => void>();
  let token;
  let isReady = false;
  let isDropped = false;

  function connect() {
    if (!token || isDropped || isReady) return;
    isReady = true;
    socket.emit({ type: 'ready' });
  }

  const socket = {
    answer,
    sent: [],
    emit(...frames) {
      for (const frame of frames) [...listeners].forEach((listener) => listener(frame));
    },
    drop() {
      [isDropped, isReady] = [true, false];
      socket.emit({ type: 'disconnected' });
    },
    restore() {
      isDropped = false;
      connect();
    },

    open(newToken) {
      token = newToken;
      void Promise.resolve().then(connect);
    },
    close() {
      [token, isReady] = [undefined, false];
    },
    revive: connect,
    send(frame) {
      if (!isReady) return false;
      socket.sent.push(frame);
      void Promise.resolve(socket.answer(frame, token)).then((frames) => socket.emit(...frames));
      return true;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return socket;
}
