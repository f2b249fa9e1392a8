import { startNewEpochs } from './features/logbook/index.ts';
import { listUnrecordedPayments } from './features/payments/index.ts';
import { type Environment, NoticeChannel, type TakenPayment } from './infra/index.ts';
import { withAssembly, withServices } from './with-services.ts';
import { backUp, type Manifest, restore } from './workflows/backup/index.ts';

// Neither migrates first: a backup must show the database as it is, and a restore must work on one that is newer.

export function takeBackup(env: Environment, folder: string): Promise<Manifest> {
  return withAssembly(env, ({ services }) => backUp(services, folder));
}

export function restoreBackup(env: Environment, folder: string, options: { replace: boolean }): Promise<Manifest> {
  return withAssembly(env, ({ services, migrations }) => restore(services, migrations, folder, options));
}

/** After the database went back to `time`, by any means. Safe to repeat. Gives the payments that were lost. */
export function catchUpAfterRestore(env: Environment, time: Date): Promise<TakenPayment[]> {
  return withServices(env, async (services) => {
    await startNewEpochs(services.db);
    await NoticeChannel.reconnectAll(services.db);
    return listUnrecordedPayments(services, time);
  });
}
