import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount, useDeviceQuery } from '../../../account/index.ts';
import { useAllDives } from '../../logbook/index.ts';
import { COMPUTERS_TOPIC, type Computer, type ComputerInbox, computersModule, type InboxDive } from './inbox.ts';
import { contextOf, type ReviewedDive, reviewDives } from './review.ts';

export function useComputerInbox(): ComputerInbox {
  return useAccount().service(computersModule);
}

export interface InboxContents {
  computers: Computer[];
  dives: InboxDive[];
}

export function useInboxContents(): UseQueryResult<InboxContents> {
  const inbox = useComputerInbox();
  return useDeviceQuery([COMPUTERS_TOPIC], ['computer-inbox'], async () => ({
    computers: await inbox.listComputers(),
    dives: await inbox.listDives(),
  }));
}

/** The log is read apart from the inbox, which changes with every dive of a download. */
export function useReviewedDives(dives: readonly InboxDive[] | undefined): ReviewedDive[] {
  const account = useAccount();
  const log = useAllDives().data;
  return useMemo(
    () => (dives?.length && log ? reviewDives(dives, contextOf(account, log)) : []),
    [account, dives, log],
  );
}
