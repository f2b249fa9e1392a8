import { divesBeforeLogSchema } from '@scuba-social/core/accounts';
import { type ReactNode, useState } from 'react';
import { useMe } from '../../../session/index.ts';
import { NumberField } from '../../../ui/index.ts';
import { saveSetting } from './save-setting.ts';

/** Digits only, so that "1,000" or "1.000" is never read as 1. A blank is 0. */
function readCount(text: string): ReturnType<typeof divesBeforeLogSchema.safeParse> {
  return divesBeforeLogSchema.safeParse(/^\s*\d*\s*$/.test(text) ? Number(text) : Number.NaN);
}

/** Saves as it is typed, so that leaving the screen loses nothing. */
export function DivesBeforeLogSetting(): ReactNode {
  const { divesBeforeLog } = useMe();
  const [typed, setTyped] = useState<string | null>(null);
  const error = typed === null ? undefined : readCount(typed).error?.issues[0]?.message;

  function change(text: string): void {
    setTyped(text);
    const count = readCount(text);
    if (count.success) saveSetting({ divesBeforeLog: count.data });
  }

  return (
    <NumberField
      label="Dives before this log"
      hint={`Dives in a paper logbook, say. The first one here is #${divesBeforeLog + 1}.`}
      integer
      selectTextOnFocus
      value={typed ?? String(divesBeforeLog)}
      error={error}
      onChange={change}
      onBlur={() => setTyped(error ? typed : null)}
    />
  );
}
