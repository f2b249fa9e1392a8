import type { ReactNode } from 'react';
import { BluetoothError, type BluetoothProblem, bluetooth } from '../../../platform/bluetooth/index.ts';
import { Banner, counted, errorMessage } from '../../../ui/index.ts';
import type { InboxDownloadResult } from '../download/download-to-inbox.ts';

const PROBLEM_TITLES: Record<BluetoothProblem, string> = {
  unsupported: 'No Bluetooth here',
  denied: 'Bluetooth is not allowed',
  off: 'Bluetooth is off',
  location_off: 'Location is off',
};

export function FailureNotice({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  const retry = { label: 'Try again', onPress: onRetry };
  if (!(error instanceof BluetoothError)) {
    return <Banner tone="danger" title="The download stopped" message={errorMessage(error)} action={retry} />;
  }
  const { openSettings } = bluetooth;
  const solve = openSettings ? { label: 'Open settings', onPress: () => openSettings(error.problem) } : retry;
  const action = error.problem === 'unsupported' ? undefined : solve;
  return <Banner tone="warning" title={PROBLEM_TITLES[error.problem]} message={error.message} action={action} />;
}

export function ResultNotice({ result: { fetched, skipped, failures } }: { result: InboxDownloadResult }): ReactNode {
  const skips = skipped > 0 ? ` ${counted(skipped, 'duplicate')} skipped.` : '';
  const summary = fetched > 0 ? `Downloaded ${counted(fetched, 'dive')}.${skips}` : 'No new dives on this computer.';
  return (
    <>
      {(fetched > 0 || failures.length === 0) && <Banner tone="success" message={summary} />}
      {failures.length > 0 && (
        <Banner
          tone="warning"
          title={`${counted(failures.length, 'dive')} could not be downloaded`}
          message={[...new Set(failures)].join('\n')}
        />
      )}
    </>
  );
}
