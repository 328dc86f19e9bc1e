import type { ServerContext } from '../core/context';
import type { Feature } from '../core/feature';

/** Removes all that a deleted member left. It can be cut off anywhere and run again. */
export async function purge({ auth }: ServerContext, features: Feature[], uid: string) {
  await auth.deleteUser(uid).catch((error: { code?: string }) => {
    if (error.code !== 'auth/user-not-found') {
      throw error;
    }
  });
  for (const feature of features) {
    await feature.erase?.(uid);
  }
}
