import { DATA_EXPORT } from '@scuba-social/core/accounts';
import { AppError } from '@scuba-social/core/errors';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useState } from 'react';
import { useAccount } from '../../../account/index.ts';
import { send, serverUrl } from '../../../api/index.ts';
import { createExport } from '../../../platform/file-export/index.ts';
import { counted, errorMessage, ListRow, toast } from '../../../ui/index.ts';

const MB = 1024 * 1024;

function interrupted(cause: unknown): never {
  throw new AppError('unavailable', 'The download was interrupted. Try again.', { cause });
}

/** Piece by piece, since years of photos do not fit in a phone's memory. */
async function download(onProgress: (megabytes: number) => void): Promise<void> {
  const response = await send(new Request(serverUrl + DATA_EXPORT.path));
  const reader = response.body?.getReader() ?? interrupted(response);
  const file = createExport(DATA_EXPORT.name, DATA_EXPORT.mimeType);
  try {
    for (let received = 0; ; ) {
      const { done, value } = await reader.read().catch(interrupted);
      if (done) return await file.close();
      file.write(value);
      received += value.length;
      onProgress(Math.floor(received / MB));
    }
  } finally {
    file.discard();
  }
}

export function DownloadDataRow(): ReactNode {
  const account = useAccount();
  const [megabytes, setMegabytes] = useState(0);
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      setMegabytes(0);
      await account.sync();
      await download(setMegabytes);
      const unsynced = await account.unsyncedCount();
      if (unsynced > 0)
        toast(`The download lacks ${counted(unsynced, 'change')} that did not sync.`, { tone: 'danger' });
    },
    onError: (error) => toast(errorMessage(error), { tone: 'danger' }),
  });
  return (
    <ListRow
      icon={Download}
      title="Download my data"
      subtitle={isPending ? `Downloading… ${megabytes} MB` : 'Dives, photos, messages and the rest, as a zip'}
      trailing={null}
      aria-busy={isPending}
      onPress={() => !isPending && mutate()}
    />
  );
}
