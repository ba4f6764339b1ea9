import { drizzle } from 'drizzle-orm/node-postgres';
import { Pool } from 'pg';

export const POOL_SIZE = 10;
/** For getting a connection, and for each query. */
export const DEADLINE_MS = 5000;

/** Connections to PostgreSQL that are replaced when they break or go silent. */
export function openPool(connectionString: string) {
  const pool = new Pool({
    connectionString,
    max: POOL_SIZE,
    connectionTimeoutMillis: DEADLINE_MS,
    query_timeout: DEADLINE_MS,
    // PostgreSQL has to give up too, or a transaction that we abandoned would keep its account locked.
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- The pool awaits it; its types don't say so.
    async onConnect(client) {
      // An unheard error would end the process. A query on the connection rejects all the same.
      client.on('error', () => undefined);
      await client.query(
        `SET statement_timeout = ${DEADLINE_MS}; SET idle_in_transaction_session_timeout = ${DEADLINE_MS}`,
      );
    },
  });
  pool.on('error', () => undefined);

  const db = drizzle(pool);
  // Drizzle's own never gives the connection back if BEGIN fails, and gives back one that is still
  // waiting for a reply.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    try {
      const result = await drizzle(client).transaction(work, config);
      client.release();
      return result;
    } catch (error) {
      client.release(true);
      throw error;
    }
  };
  return { db, close: () => pool.end() };
}
