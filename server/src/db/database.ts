import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';

import { together } from './together';

/** The pool, or the one connection that holds a transaction. */
export type Queries = NodePgDatabase & { $client: Pick<pg.Pool, 'query'> };

const CONNECT_TIMEOUT_MS = 10_000;
/** A server that hangs while it holds an owner's lock loses it after this. */
const IDLE_TRANSACTION_MS = 60_000;
/** Any number that all servers agree on. */
const MIGRATION_LOCK = 7_220_511;

const OPTIONS = { casing: 'snake_case' } as const;

export class Database {
  readonly queries: Queries;
  private readonly pool: pg.Pool;
  private readonly connections = new WeakMap<pg.PoolClient, Queries>();

  constructor(url: string, log: Pick<FastifyBaseLogger, 'warn'>) {
    this.pool = new pg.Pool({
      connectionString: url,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_MS,
      keepAlive: true,
      // Queries that are asked for together travel together, in their order.
      pipeline: true,
    });
    // A cut connection emits an error, which unheard would end the process.
    this.pool.on('error', () => {});
    this.pool.on('connect', client =>
      client.on('error', ({ message }) =>
        log.warn({ reason: message }, 'Lost a database connection'),
      ),
    );
    this.queries = drizzle(this.pool, OPTIONS);
  }

  /** Servers that start together take turns. */
  async migrate(migrationsFolder: string): Promise<void> {
    const client = await this.pool.connect().catch(({ message, code }) => {
      throw new Error(`PostgreSQL did not answer: ${message || code}`);
    });
    try {
      await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
      await migrate(drizzle(client), { migrationsFolder });
    } finally {
      // Closing the connection also gives up the lock.
      client.release(true);
    }
  }

  transaction<T>(work: (queries: Queries) => Promise<T>): Promise<T> {
    return this.within('begin', work);
  }

  /** Reads that all see the database as it was at one moment. */
  snapshot<T>(work: (queries: Queries) => Promise<T>): Promise<T> {
    return this.within('begin isolation level repeatable read read only', work);
  }

  close(): Promise<void> {
    return this.pool.end();
  }

  // Drizzle's own transaction never returns a connection whose `begin` fails.
  private async within<T>(
    begin: string,
    work: (queries: Queries) => Promise<T>,
  ): Promise<T> {
    const client = await this.pool.connect();
    const queries = this.connections.get(client) ?? drizzle(client, OPTIONS);
    this.connections.set(client, queries);
    let broken = false;
    try {
      // `begin` fails only with its connection, and so do the queries behind it.
      const [, result] = await together([client.query(begin), work(queries)]);
      await client.query('commit');
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }
}
