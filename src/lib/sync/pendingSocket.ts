import { z } from 'zod';

import { getBackoffDelay } from './backoff';

type OpenWebSocket = (url: string) => WebSocket;

interface PendingSocketOptions {
  serverUrl: string;
  token: string;
  cursor: string | null;
  openWebSocket: OpenWebSocket;
  onCount: (count: number) => void;
}

const INITIAL_RECONNECT_DELAY_MS = 1000;
/** The server repeats the count every 30 seconds, so a longer silence is a dead connection. */
const IDLE_TIMEOUT_MS = 75_000;
const CLOSE_CODE_SESSION_EXPIRED = 4401;

const messageSchema = z.object({ type: z.literal('pending'), count: z.number() });

function parseCount(data: unknown): number | null {
  try {
    return messageSchema.parse(JSON.parse(String(data))).count;
  } catch {
    // A message of another type is not meant for this version of the app.
    return null;
  }
}

/** Reports the count of changes after `cursor` until the returned function is called. */
export function subscribeToPendingCount(options: PendingSocketOptions): () => void {
  const { serverUrl, token, cursor, openWebSocket, onCount } = options;
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout>;
  let failureCount = 0;

  function restartTimer(callback: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function disconnect() {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function reconnect() {
    disconnect();
    restartTimer(connect, getBackoffDelay(INITIAL_RECONNECT_DELAY_MS, failureCount++));
  }

  function connect() {
    socket = openWebSocket(`${serverUrl.replace(/^http/, 'ws')}/ws`);
    restartTimer(reconnect, IDLE_TIMEOUT_MS);
    socket.onopen = () => socket.send(JSON.stringify({ token, cursor }));
    socket.onclose = ({ code }) =>
      code === CLOSE_CODE_SESSION_EXPIRED ? disconnect() : reconnect();
    socket.onmessage = ({ data }) => {
      const count = parseCount(data);
      if (count === null) return;
      failureCount = 0;
      restartTimer(reconnect, IDLE_TIMEOUT_MS);
      onCount(count);
    };
  }

  connect();
  return disconnect;
}
