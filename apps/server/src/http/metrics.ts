import type { RequestListener } from 'node:http';
import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Services } from '../infra/index.ts';

const BUCKETS_S = [0.005, 0.025, 0.1, 0.5, 2.5, 10];

export interface Metrics {
  /** Call it before the app has routes. */
  observe(app: FastifyInstance, services: Services): void;
  /** Answers `/metrics`. It is given a port of its own, so that no proxy rule has to keep it from the public. */
  listener: RequestListener;
}

export function createMetrics(): Metrics {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });

  function addGauge(name: string, help: string, label: string, read: () => Promise<Record<string, number>>): void {
    new Gauge({
      name,
      help,
      labelNames: [label],
      registers: [registry],
      async collect() {
        // While the database is down the other figures matter most, so this one is only left out.
        const values = await read().catch(() => ({}));
        this.reset();
        for (const [key, value] of Object.entries<number>(values)) this.labels(key).set(value);
      },
    });
  }

  return {
    observe(app, { pool, jobs }) {
      const durations = new Histogram({
        name: 'scuba_http_request_duration_seconds',
        help: 'Time to answer a request',
        labelNames: ['method', 'route', 'status'],
        buckets: BUCKETS_S,
        registers: [registry],
      });
      app.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
        // By pattern: paths hold ids and tokens, and are without number.
        durations.labels(method, routeOptions.url ?? 'unknown', String(statusCode)).observe(elapsedTime / 1000);
        done();
      });
      addGauge('scuba_sockets', 'Live sockets on this server', 'state', async () => ({
        open: app.websocketServer.clients.size,
      }));
      addGauge(
        'scuba_database_connections',
        "This server's pool, and the queries waiting for it",
        'state',
        async () => ({
          busy: pool.totalCount - pool.idleCount,
          idle: pool.idleCount,
          waiting: pool.waitingCount,
        }),
      );
      addGauge('scuba_jobs', 'Jobs of all servers', 'state', () => jobs.countByState());
    },
    async listener(request, response) {
      if (request.url !== '/metrics') return void response.writeHead(404).end();
      response.setHeader('content-type', registry.contentType).end(await registry.metrics());
    },
  };
}
