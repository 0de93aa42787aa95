import type { TitleWithCopies } from '../../src/core/api/generated/types.gen';
import type { Member } from './memberData';
import type { FakeState } from './state';

const PAGE_SIZE = 20;

export interface RequestContext {
  state: FakeState;
  now: Date;
  /** The `{id}` parameter of the path. */
  id: string;
  query: Record<string, string | undefined>;
  body: unknown;
  token: string | null;
}

/** A handler throws it to answer with the API's error JSON. */
export class ErrorReply extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function findMember(state: FakeState, cardNumber: string): Member | undefined {
  return Object.values(state.members).find(
    (member) => member.cardNumber.toUpperCase() === cardNumber.toUpperCase(),
  );
}

export function requireMember({ state, token, now }: RequestContext): Member {
  const session = state.sessions.get(token ?? '');
  const member = session && session.expiresAt > now && findMember(state, session.cardNumber);
  if (!member) {
    throw new ErrorReply(401, 'session_expired', 'Ihre Anmeldung ist abgelaufen.');
  }
  return member;
}

export function requireTitle(state: FakeState, titleId: string | undefined): TitleWithCopies {
  const record = state.titles.find(({ title }) => title.id === titleId);
  if (!record) {
    throw new ErrorReply(404, 'not_found', 'Dieser Titel ist nicht mehr im Katalog.');
  }
  return record;
}

export function getPage<Item>(items: Item[], { query }: RequestContext) {
  const endIndex = Number(query.page ?? 1) * PAGE_SIZE;
  return { items: items.slice(endIndex - PAGE_SIZE, endIndex), hasMore: items.length > endIndex };
}

export function splitIds(parameter: string | undefined): string[] {
  return parameter ? parameter.split(',') : [];
}
