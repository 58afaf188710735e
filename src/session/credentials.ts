import type {Keychain} from '../services/security';

/** One keychain item holds both, so one user's queue can never go out with another's token. */
export interface Credentials {
  userId: string;
  token: string;
}

export async function loadCredentials(
  keychain: Keychain,
): Promise<Credentials | null> {
  const [userId, token] = (await keychain.getToken())?.split(' ') ?? [];
  return userId && token ? {userId, token} : null;
}

export function saveCredentials(
  keychain: Keychain,
  {userId, token}: Credentials,
): Promise<void> {
  return keychain.setToken(`${userId} ${token}`);
}
