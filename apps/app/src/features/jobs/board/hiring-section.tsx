import type { ReactNode } from 'react';
import { useNavigator } from '../../../navigation/index.ts';
import { Button, ListGroup, Section } from '../../../ui/index.ts';
import { useJobSearch } from '../queries.ts';
import { JobRow } from './job-row.tsx';

const SHOWN = 3;

/** For a shop's public page. With no open job it draws nothing. */
export function HiringSection({ operatorId }: { operatorId: string }): ReactNode {
  const { link } = useNavigator();
  const jobs = useJobSearch({ operatorId }).data?.pages[0]?.items ?? [];
  if (jobs.length === 0) return null;
  const all = jobs.length > SHOWN && (
    <Button label="All jobs" variant="ghost" compact {...link('Jobs', { operatorId })} />
  );
  return (
    <Section title="We are hiring" action={all}>
      <ListGroup>
        {jobs.slice(0, SHOWN).map((job) => (
          <JobRow key={job.id} job={job} {...link('Job', { id: job.id })} />
        ))}
      </ListGroup>
    </Section>
  );
}
