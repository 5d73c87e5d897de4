import { once } from 'node:events';

import WebSocket from 'ws';

/** As in a browser, a failure only closes it. Left to itself, ws would throw an unheard error. */
export class QuietSocket extends WebSocket {
  constructor(address) {
    super(address);
    this.on('error', () => {});
  }
}

/** A bare socket that keeps what it hears. With a member, it has signed in as them. */
export async function openSocket(url, member = undefined) {
  const socket = new QuietSocket(`${url.replace('http', 'ws')}/ws`);
  const unheard = [];
  const closed = new Promise((resolve) => socket.once('close', resolve));
  socket.on('message', (data) => unheard.push(JSON.parse(String(data))));
  await once(socket, 'open');

  const send = (frame) => socket.send(JSON.stringify(frame));

  /** Takes the earliest frame of these types, waiting for one if need be. */
  async function next(...types) {
    const find = () => unheard.findIndex(({ type }) => types.includes(type));
    while (find() < 0) await once(socket, 'message');
    return unheard.splice(find(), 1)[0];
  }

  /** Sends a message, and gives the server's answer to it: the stored message, or the refusal. */
  async function say(threadId, text, more = {}) {
    const frame = { type: 'message:send', threadId, text, clientId: crypto.randomUUID(), ...more };
    send(frame);
    for (;;) {
      const answer = await next('message:new', 'error');
      if (answer.type === 'error') return answer;
      if (answer.message.clientId === frame.clientId) return answer.message;
    }
  }

  if (member) {
    send({ type: 'auth', token: member.token });
    await next('ready');
  }
  return { socket, unheard, closed, send, next, say };
}

/** A buyer and a seller, and their thread about one stone. */
export async function openConversation(market, stone = {}) {
  const [buyer, seller] = [await market.buyer(), await market.seller()];
  const listing = await seller.publish(stone);
  const { id: threadId } = await buyer.post('/threads', { listingId: listing.id });
  return { buyer, seller, listing, threadId };
}
