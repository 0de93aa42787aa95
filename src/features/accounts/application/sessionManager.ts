import type { ApiClient } from '../../../core/api/apiClient';
import { getServerProblem, type ServerProblem } from '../../../core/api/apiError';
import type { Clock } from '../../../core/device/deviceServices';
import { logError } from '../../../core/logError';
import { UserError } from '../../../core/userError';
import type { Account, SignInProblem } from '../domain/account';
import type { AccountStore } from '../infrastructure/accountStore';
import type { AccountSecret, SecretVault } from '../infrastructure/secretVault';

const UNAUTHORIZED_STATUS = 401;
const FORBIDDEN_STATUS = 403;

const PASSWORD_MISSING_PROBLEM: SignInProblem = {
  kind: 'password_missing',
  message: 'Auf diesem Gerät ist kein Passwort für den Ausweis gespeichert.',
};

interface SessionDependencies {
  api: ApiClient;
  clock: Clock;
  store: AccountStore;
  vault: SecretVault;
}

interface LoginAttempt {
  token: Promise<string>;
  isSettled: boolean;
}

export type SessionManager = ReturnType<typeof createSessionManager>;

function toSignInProblem({ status, message }: ServerProblem): SignInProblem {
  const isRejected = status === UNAUTHORIZED_STATUS || status === FORBIDDEN_STATUS;
  return { kind: isRejected ? 'rejected' : 'temporary', message };
}

function createSignInError({ kind, message }: SignInProblem): UserError {
  return new UserError(`account needs a sign-in: ${kind}`, `Anmeldung nötig: ${message}`);
}

/** Supplies requests with a session token and logs in silently when the token has expired. */
export function createSessionManager({ api, clock, store, vault }: SessionDependencies) {
  const lastAttempts = new Map<string, LoginAttempt>();
  /** Rejections that could not be stored, as on a full disk. They must still prevent a login. */
  const unstoredRejections = new Map<string, SignInProblem>();

  async function setSignInProblem(accountId: string, signInProblem: SignInProblem | null) {
    if (store.findAccount(accountId)?.signInProblem !== signInProblem) {
      await store.updateAccount(accountId, { signInProblem });
    }
  }

  async function recordLoginProblem(accountId: string, problem: SignInProblem): Promise<void> {
    if (problem.kind === 'rejected') {
      unstoredRejections.set(accountId, problem);
    }
    await setSignInProblem(accountId, problem);
    unstoredRejections.delete(accountId);
  }

  function getUsableAccount(accountId: string): Account {
    const account = store.findAccount(accountId);
    if (account === undefined) {
      throw new Error(`account "${accountId}" is not stored`);
    }
    if (account.signInProblem?.kind === 'rejected') {
      throw createSignInError(account.signInProblem);
    }
    return account;
  }

  async function requireSecret(account: Account): Promise<AccountSecret> {
    const secret = await vault.readSecret(account);
    if (secret === null) {
      await setSignInProblem(account.id, PASSWORD_MISSING_PROBLEM);
      throw createSignInError(PASSWORD_MISSING_PROBLEM);
    }
    return secret;
  }

  async function logIn(accountId: string, password: string): Promise<string> {
    const account = getUsableAccount(accountId);
    try {
      const session = await api.createSession({ cardNumber: account.cardNumber, password });
      await vault.replaceSession(account, session).catch(logError('store session token'));
      await setSignInProblem(accountId, null);
      return session.sessionToken;
    } catch (error) {
      const serverProblem = getServerProblem(error);
      if (serverProblem === null) {
        throw error;
      }
      const problem = toSignInProblem(serverProblem);
      await recordLoginProblem(accountId, problem);
      throw createSignInError(problem);
    }
  }

  function startAttempt(accountId: string, password: string): LoginAttempt {
    const attempt: LoginAttempt = {
      isSettled: false,
      token: logIn(accountId, password).finally(() => {
        attempt.isSettled = true;
      }),
    };
    lastAttempts.set(accountId, attempt);
    return attempt;
  }

  /** Calls `request` with a token, and once more after a login if the server answers 401. */
  async function runWithSession<Reply>(
    accountId: string,
    request: (token: string) => Promise<Reply>,
  ): Promise<Reply> {
    const unstoredRejection = unstoredRejections.get(accountId);
    if (unstoredRejection !== undefined) {
      await recordLoginProblem(accountId, unstoredRejection);
    }
    const account = getUsableAccount(accountId);
    const attemptAtStart = lastAttempts.get(accountId);
    const outdatedAttempt = attemptAtStart?.isSettled ? attemptAtStart : undefined;
    const secret = await requireSecret(account);
    if (account.signInProblem?.kind === 'password_missing') {
      await setSignInProblem(accountId, null);
    }

    if (new Date(secret.tokenExpiresAt) > clock.now()) {
      try {
        return await request(secret.sessionToken);
      } catch (error) {
        if (getServerProblem(error)?.status !== UNAUTHORIZED_STATUS) {
          throw error;
        }
      }
    }

    // An attempt that overlaps this call is shared even if it has failed by now: parallel requests
    // receive their 401 at different times, and must not each send a login.
    const lastAttempt = lastAttempts.get(accountId);
    const isShared = lastAttempt !== undefined && lastAttempt !== outdatedAttempt;
    const attempt = isShared ? lastAttempt : startAttempt(accountId, secret.password);
    return request(await attempt.token);
  }

  return { runWithSession };
}
