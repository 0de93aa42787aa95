import { createConnection, escapeId } from 'mysql2/promise';

const DEFAULT_SERVER_URL = 'mysql://root@127.0.0.1:3306';
const CONNECT_TIMEOUT_MS = 5000;

function getServerUrl(): URL {
  const text = process.env.DATABASE_URL || DEFAULT_SERVER_URL;
  if (!URL.canParse(text) || !text.startsWith('mysql://')) {
    throw new Error('DATABASE_URL must have the form mysql://user:password@host:3306/name.');
  }
  return new URL(text);
}

async function executeStatement(statement: string): Promise<void> {
  const url = getServerUrl();
  url.pathname = '';
  try {
    const connection = await createConnection({
      uri: url.href,
      connectTimeout: CONNECT_TIMEOUT_MS,
    });
    await connection.query(statement).finally(() => connection.end());
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot use MySQL at ${url.hostname}:${url.port || 3306} (${code}). Start it there, or set DATABASE_URL=mysql://user:password@host:port.`,
    );
  }
}

/** Returns the database name in DATABASE_URL, if it has one. */
export function getConfiguredDatabaseName(): string | undefined {
  return decodeURIComponent(getServerUrl().pathname.slice(1)) || undefined;
}

/** Creates the database unless it exists, and returns its URL. */
export async function createDatabase(name: string): Promise<string> {
  await executeStatement(`CREATE DATABASE IF NOT EXISTS ${escapeId(name)}`);
  const url = getServerUrl();
  url.pathname = encodeURIComponent(name);
  return url.href;
}

export async function dropDatabase(name: string): Promise<void> {
  await executeStatement(`DROP DATABASE IF EXISTS ${escapeId(name)}`);
}
