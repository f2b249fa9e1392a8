import { tierLabel } from '@scuba-social/core/certifications';
import { HOUSING, JOB_CATEGORIES, JOB_TYPES, type Job, listLanguages } from '@scuba-social/core/jobs';
import { shopPlace } from '@scuba-social/core/operators';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import Languages from 'lucide-react-native/icons/languages';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { Badge, Column, formatAge, Icon, ListGroup, ListRow, Row, Text } from '../../../ui/index.ts';
import { describeDates, describePay } from '../wording.ts';

export function JobHero({ job }: { job: Job }): ReactNode {
  const pay = describePay(job);
  return (
    <Column gap="md">
      <Column gap="xs">
        <Text variant="display" heading={2}>
          {job.title}
        </Text>
        <Text variant="strong">{job.operatorName}</Text>
        <Row gap="xs">
          <Icon icon={MapPin} size={16} color="teal" />
          <Text style={{ flexShrink: 1 }}>{shopPlace(job)}</Text>
        </Row>
      </Column>
      <Row gap="xs" wrap>
        {!job.open && <Badge label="Closed" tone="warning" />}
        <Badge label={JOB_TYPES[job.type]} tone="info" />
        <Badge label={JOB_CATEGORIES[job.category]} />
        <Text variant="caption" color="muted">
          {formatAge(job.postedAt)}
        </Text>
      </Row>
      {Boolean(pay || job.payNote) && (
        <Column>
          {pay && <Text variant="title">{pay}</Text>}
          {job.payNote !== '' && <Text color="muted">{job.payNote}</Text>}
        </Column>
      )}
    </Column>
  );
}

export function JobFacts({ job }: { job: Job }): ReactNode {
  const { minCertLevel, housing, languages } = job;
  const facts = [
    { icon: CalendarRange, title: describeDates(job) },
    { icon: IdCard, title: minCertLevel === null ? 'No rating needed' : `${tierLabel(minCertLevel)} rating needed` },
    { icon: House, title: HOUSING[housing] },
    { icon: Languages, title: listLanguages(languages) },
  ];
  return (
    <ListGroup>
      {facts.flatMap(({ icon, title }) => (title ? <ListRow key={title} icon={icon} title={title} /> : []))}
    </ListGroup>
  );
}
