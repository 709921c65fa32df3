import { once } from 'node:events';
import { expect, onTestFinished } from 'vitest';
import WebSocket from 'ws';

/** Opens a device's WebSocket and records what the server sends. Rejects if the upgrade is refused. */
export async function openDeviceSocket(
  server,
  { serialNumber, factorySecret },
) {
  const socket = new WebSocket(`${server.url}/device`, {
    auth: `${serialNumber}:${factorySecret}`,
  });
  const messages = [];
  socket.on('message', data => messages.push(JSON.parse(data.toString())));
  const closeCode = new Promise(resolve => socket.once('close', resolve));
  await once(socket, 'open');
  onTestFinished(() => socket.terminate());

  const isOpen = () => socket.readyState === WebSocket.OPEN;
  const send = message => socket.send(JSON.stringify({ v: 1, ...message }));
  return {
    socket,
    messages,
    /** Resolves with the close code. */
    closeCode,
    isOpen,
    send,

    /** Sends `message` and resolves with the next message of `replyType`, or undefined after a close. */
    async exchange(message, replyType) {
      const readIndex = messages.length;
      const findReply = () =>
        messages.slice(readIndex).find(({ type }) => type === replyType);
      send(message);
      await expect
        .poll(() => findReply() !== undefined || !isOpen(), { interval: 2 })
        .toBe(true);
      return findReply();
    },
  };
}
