import {
  describeBookedOn,
  isAboard,
  type Manifest,
  outstandingChecks,
  resolveScan,
} from '@scuba-social/core/departures';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { Banner, Sheet } from '../../../ui/index.ts';
import { CodeScanner } from '../../scanner/index.ts';
import { useRecord } from '../queries.ts';
import { describeWhen } from '../wording.ts';
import { useCheckIn } from './use-check-in.ts';

type Verdict = ComponentProps<typeof Banner>;

const UNKNOWN: Verdict = {
  tone: 'danger',
  title: 'Not found',
  message: 'This code belongs to nobody who is booked for today or tomorrow.',
};

interface ScanSheetProps {
  manifest: Manifest;
  others: Manifest[];
  onOpen: (passengerId: string) => void;
  onClose: () => void;
}

/** Always answers from the device's manifests, so a scan gets the same answer with a signal and without. */
export function ScanSheet({ manifest, others, onOpen, onClose }: ScanSheetProps): ReactNode {
  const record = useRecord(manifest.departure);
  const checkIn = useCheckIn(manifest);
  const [verdict, setVerdict] = useState<Verdict | null>(null);
  const [busy, setBusy] = useState(false);

  async function judge(code: string): Promise<Verdict> {
    const scan = resolveScan(code, manifest, others);
    if (scan.outcome === 'unknown') return UNKNOWN;
    const { passenger, departure, digest } = scan;
    const { id: participantId, name } = passenger;
    if (digest) await record({ type: 'card_scan', participantId, digest });
    if (scan.outcome === 'elsewhere') {
      const message = `${name} · ${departure.title} · ${describeWhen(departure)}`;
      return { tone: 'danger', title: describeBookedOn(departure), message };
    }
    if (isAboard(passenger)) return { tone: 'info', title: name, message: 'Already checked in.' };

    const action = { label: 'Open', onPress: () => onOpen(participantId) };
    const result = await checkIn(passenger);
    if ('refusal' in result)
      return { tone: 'danger', title: `${name} is not checked in`, message: result.refusal, action };
    const left = outstandingChecks(passenger).map(({ label }) => label);
    const title = `${name} is ${result.isDone ? '' : 'not '}checked in`;
    if (result.isDone && left.length === 0) return { tone: 'success', title, message: 'All in order.' };
    return { tone: 'warning', title, message: left.join(' · '), action };
  }

  async function onCode(code: string): Promise<void> {
    setBusy(true);
    setVerdict(await judge(code));
    setBusy(false);
  }

  return (
    <Sheet visible title="Scan to check in" onClose={onClose}>
      {verdict && <Banner {...verdict} />}
      <CodeScanner label="Boarding pass or card code" busy={busy} onCode={onCode} />
    </Sheet>
  );
}
