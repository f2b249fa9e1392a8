import type { ReactNode } from 'react';
import { Column, Divider, LongList, QueryView, Screen } from '../../ui/index.ts';
import { FirstComputer } from './components/first-computer.tsx';
import { ImportFooter } from './components/import-footer.tsx';
import { InboxHeading } from './components/inbox-heading.tsx';
import { InboxRow } from './components/inbox-row.tsx';
import { KnownComputer } from './components/known-computer.tsx';
import { NearbySheet } from './components/nearby-sheet.tsx';
import { FailureNotice, ResultNotice } from './components/notices.tsx';
import { OtherSources } from './components/other-sources.tsx';
import { PinSheet } from './components/pin-sheet.tsx';
import { RunningDownload } from './components/running-download.tsx';
import { SIMULATED_DEVICE } from './download/simulated.ts';
import { type DownloadRequest, useDownload } from './download/use-download.ts';
import { useSearch } from './download/use-search.ts';
import type { Computer } from './inbox/inbox.ts';
import { useInboxContents, useReviewedDives } from './inbox/queries.ts';
import { canImport } from './inbox/review.ts';
import { useSelection } from './inbox/use-selection.ts';

export function ComputerScreen(): ReactNode {
  const contents = useInboxContents();
  const dives = useReviewedDives(contents.data?.dives);
  const selection = useSelection(dives);
  const download = useDownload();
  const search = useSearch((device) => startDownload({ device }));
  const { state } = download;
  const isRunning = state.phase === 'running';
  const hasNewDives = dives.some(canImport);

  function startDownload(request: DownloadRequest): void {
    search.stop();
    download.start(request);
  }

  function startSearch(): void {
    download.reset();
    search.start();
  }

  function renderComputers(computers: Computer[]): ReactNode {
    if (isRunning)
      return <RunningDownload device={state.request.device} progress={state.progress} onCancel={download.cancel} />;
    if (computers.length === 0) return <FirstComputer onSearch={startSearch} />;
    return computers.map((computer, index) => (
      <KnownComputer
        key={computer.id}
        computer={computer}
        isMain={index === 0 && !hasNewDives}
        onDownload={startDownload}
        onForgotten={download.reset}
      />
    ));
  }

  return (
    <Screen
      title="Import from computer"
      scroll={false}
      footer={hasNewDives && !isRunning && <ImportFooter ticked={selection.ticked} onImported={download.reset} />}
    >
      <QueryView query={contents}>
        {({ computers }) => (
          <LongList
            data={dives}
            extraData={selection}
            keyExtractor={({ id }) => String(id)}
            renderItem={({ item }) => (
              <InboxRow dive={item} isTicked={selection.isTicked(item)} onToggle={() => selection.toggle(item)} />
            )}
            ItemSeparatorComponent={Divider}
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={
              <Column gap="md" padding="lg" style={{ paddingBottom: 0 }}>
                {search.state.phase === 'failed' && <FailureNotice error={search.state.error} onRetry={startSearch} />}
                {state.phase === 'failed' && (
                  <FailureNotice error={state.error} onRetry={() => startDownload(state.request)} />
                )}
                {renderComputers(computers)}
                {state.phase === 'done' && <ResultNotice result={state.result} />}
                {dives.length > 0 && <InboxHeading dives={dives} selection={selection} />}
              </Column>
            }
            ListFooterComponent={
              isRunning ? null : (
                <Column gap="md" padding="lg">
                  <OtherSources
                    computers={computers}
                    onSearch={startSearch}
                    onSimulate={() => startDownload({ device: SIMULATED_DEVICE })}
                  />
                </Column>
              )
            }
          />
        )}
      </QueryView>
      <NearbySheet search={search} onPick={(device) => startDownload({ device })} />
      {isRunning && state.pin && <PinSheet key={state.pin.attempt} question={state.pin} onCancel={download.cancel} />}
    </Screen>
  );
}
