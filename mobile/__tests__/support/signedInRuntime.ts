import type { Account } from '../../src/account/account';
import { startRuntime, type Runtime } from '../../src/runtime/runtime';
import type { Services } from '../../src/services/types';
import { createUser } from './fixtures';

/** Signs `user` in on the fake device, without rendering. The token is `token-<id>`. */
export async function startSignedInRuntime(
  services: Services,
  user = createUser(),
): Promise<{ runtime: Runtime; account: Account }> {
  const runtime = await startRuntime(services);
  await runtime.authentication.signIn({ token: `token-${user.id}`, user });
  await jest.advanceTimersByTimeAsync(0);
  const { account } = runtime.authStore.getState();
  if (!account) {
    throw new Error(`signIn did not activate an account for user.id ${user.id}`);
  }
  return { runtime, account };
}
