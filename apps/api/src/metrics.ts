import { once } from 'node:events';
import express from 'express';
import type pg from 'pg';
import { collectDefaultMetrics, exponentialBuckets, Gauge, Histogram, register } from 'prom-client';
import { StartupError } from './config.ts';
import { describeError } from './db/errors.ts';
import type { Dependencies } from './dependencies.ts';

export const requestDuration = new Histogram({
  name: 'dossard_http_request_duration_seconds',
  help: 'Time from the arrival of a request to the end of its response',
  labelNames: ['method', 'route', 'status'],
});

export const jobDuration = new Histogram({
  name: 'dossard_job_duration_seconds',
  help: 'Duration of one attempt at a job',
  labelNames: ['task', 'outcome'],
  buckets: exponentialBuckets(0.01, 4, 9),
});

const connectionCount = new Gauge({
  name: 'dossard_database_connections',
  help: "Connections in this process's pool, and requests that wait for one",
  labelNames: ['state'],
});

const queueDelay = new Gauge({
  name: 'dossard_job_queue_delay_seconds',
  help: 'Age of the oldest job that is due and not started; NaN when the database is unreachable',
});

const peakMemory = new Gauge({
  name: 'dossard_peak_resident_memory_bytes',
  help: 'Highest resident memory since the process started; a scoring run can peak between two scrapes',
});

async function updateGauges(pool: pg.Pool): Promise<void> {
  peakMemory.set(process.resourceUsage().maxRSS * 1024);
  connectionCount.set({ state: 'busy' }, pool.totalCount - pool.idleCount);
  connectionCount.set({ state: 'idle' }, pool.idleCount);
  connectionCount.set({ state: 'waiting' }, pool.waitingCount);
  queueDelay.set(NaN);
  const { rows } = await pool.query<{ seconds: number | null }>(`
    select extract(epoch from now() - min(run_at))::float as seconds from graphile_worker.jobs
    where run_at <= now() and locked_at is null and attempts < max_attempts`);
  queueDelay.set(rows[0]?.seconds ?? 0);
}

/** Serves `/metrics` on METRICS_PORT, if it is set, until the process exits. */
export async function startMetricsServer({ config, logger, pool }: Dependencies): Promise<void> {
  const { METRICS_HOST, METRICS_PORT } = config;
  if (METRICS_PORT === undefined) return;
  collectDefaultMetrics();

  const app = express();
  app.get('/metrics', async (_request, response) => {
    await updateGauges(pool).catch((error: unknown) =>
      logger.warn({ err: error }, 'Reading the job queue failed'),
    );
    response.type(register.contentType).send(await register.metrics());
  });
  const server = app.listen(METRICS_PORT, METRICS_HOST);
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new StartupError(
      `Cannot listen on METRICS_HOST ${METRICS_HOST} and METRICS_PORT ${METRICS_PORT}: ${describeError(error)}`,
    );
  }
  logger.info({ address: server.address() }, 'Metrics listening');
}
