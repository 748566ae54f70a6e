import pg from 'pg';
import type { Dependencies } from '../dependencies.ts';
import { SECOND_MS } from '../rules/time.ts';

const RECONNECT_DELAY_MS = 500;
/** A connection that only listens would never notice a peer that vanished, so it is queried regularly. */
const HEARTBEAT_INTERVAL_MS = 10 * SECOND_MS;
const TIMEOUT_MS = 10 * SECOND_MS;

interface ListenerOptions {
  /** By channel. Each receives the parsed JSON payload. */
  handlers: Record<string, (payload: unknown) => void>;
  /** Called when the connection drops. Notifications are lost until it is back. */
  onInterruption: () => void;
}

export interface NotificationListener {
  isListening(): boolean;
  stop(): Promise<void>;
}

/** LISTENs on a connection outside the pool, and reconnects for as long as it is not stopped. */
export async function startNotificationListener(
  { config, logger }: Dependencies,
  { handlers, onInterruption }: ListenerOptions,
): Promise<NotificationListener> {
  let activeClient: pg.Client | null = null;
  let isListening = false;
  let heartbeatTimer: NodeJS.Timeout | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;

  function handleNotification({ channel, payload = 'null' }: pg.Notification): void {
    try {
      handlers[channel]?.(JSON.parse(payload));
    } catch (error) {
      logger.error({ err: error, channel }, 'Notification handler failed');
    }
  }

  async function closeConnection(): Promise<void> {
    const client = activeClient;
    activeClient = null;
    isListening = false;
    clearInterval(heartbeatTimer);
    clearTimeout(reconnectTimer);
    await client?.end();
  }

  async function openConnection(): Promise<void> {
    const client = new pg.Client({
      connectionString: config.DATABASE_URL,
      application_name: 'dossard_chat_listener',
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    });
    activeClient = client;

    function handleFailure(error: unknown): void {
      if (activeClient !== client) return;
      if (isListening) logger.warn({ err: error }, 'Chat listener lost its database connection');
      void closeConnection();
      onInterruption();
      reconnectTimer = setTimeout(() => void openConnection(), RECONNECT_DELAY_MS);
    }

    client.on('error', handleFailure);
    client.on('notification', handleNotification);
    try {
      await client.connect();
      for (const channel of Object.keys(handlers)) await client.query(`listen ${channel}`);
    } catch (error) {
      handleFailure(error);
    }
    if (activeClient !== client) return;
    isListening = true;
    heartbeatTimer = setInterval(
      () => void client.query('select 1').catch(handleFailure),
      HEARTBEAT_INTERVAL_MS,
    );
  }

  await openConnection();
  return { isListening: () => isListening, stop: closeConnection };
}
