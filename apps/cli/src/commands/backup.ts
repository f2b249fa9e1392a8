import { formatMoney } from '@scuba-social/core/money';
import { catchUpAfterRestore, restoreBackup, takeBackup } from '@scuba-social/server';

const WITH_ZONE = /^\d{4}-\d\d-\d\d[T ].*(Z|[+-]\d\d(:?\d\d)?)$/;

export async function backup(folder: string): Promise<void> {
  const { takenAt, photoCount, missingFileIds } = await takeBackup(process.env, folder);
  console.log(`Backed up the database as of ${takenAt} to ${folder}. Photos: ${photoCount}.`);
  if (missingFileIds.length > 0) {
    throw new Error(
      `The backup lacks ${missingFileIds.length} of the photos. Unless they were deleted just now, check that DATA_DIR and the S3 settings are the server's.`,
    );
  }
}

export async function restore(folder: string, { replace = false }: { replace?: boolean }): Promise<void> {
  const { takenAt, photoCount } = await restoreBackup(process.env, folder, { replace });
  console.log(`Restored the database as of ${takenAt}. Photos: ${photoCount}.`);
  await afterRestore(takenAt).catch((cause: Error) => {
    const retry = `scuba-social after-restore ${takenAt}`;
    throw new Error(`Cannot list the payments taken since: ${cause.message}\nTo try again, run: ${retry}`, { cause });
  });
}

export async function afterRestore(time: string): Promise<void> {
  if (!WITH_ZONE.test(time) || Number.isNaN(Date.parse(time))) {
    throw new Error(`${time} is not a time with its zone, such as 2027-01-31T08:00:00Z.`);
  }
  const payments = await catchUpAfterRestore(process.env, new Date(time));
  console.log('Devices will give back their dives when they next sync.');
  if (payments.length === 0) return console.log('The payment provider, if one is set, lists no payment that was lost.');
  console.log('These payments were taken and are not in the database. Refund each, or book it again:');
  console.table(
    payments.map(({ createdAt, amountMinor, currency, payerEmail, description, providerRef }) => ({
      time: createdAt.toISOString(),
      amount: formatMoney(amountMinor, currency, 'en'),
      payer: payerEmail,
      for: description,
      reference: providerRef,
    })),
  );
}
