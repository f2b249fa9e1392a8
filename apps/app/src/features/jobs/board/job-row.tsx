import { HOUSING, JOB_TYPES, type Job } from '@scuba-social/core/jobs';
import { shopPlace } from '@scuba-social/core/operators';
import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { Badge, Column, formatAge, makeStyles, Row, Seascape, Text, Touchable } from '../../../ui/index.ts';
import { describePay } from '../wording.ts';

interface JobRowProps {
  job: Job;
  href: string;
  onPress: () => void;
  selected?: boolean;
}

export function JobRow({ job, selected, ...link }: JobRowProps): ReactNode {
  const styles = useStyles();
  const pay = describePay(job);
  return (
    <Touchable {...link} style={selected && styles.selected}>
      <Row gap="md" padding="lg" align="flex-start">
        <Seascape seed={job.operatorId} style={styles.picture} />
        <Column gap="xs" grow>
          <Column>
            <Text variant="strong">{job.title}</Text>
            <Text variant="small" color="muted">
              {job.operatorName} · {shopPlace(job)}
            </Text>
          </Column>
          {pay && <Text variant="label">{pay}</Text>}
          <Row gap="xs" wrap>
            <Badge label={JOB_TYPES[job.type]} tone="info" />
            {job.housing === 'provided' && <Badge label={HOUSING.provided} icon={House} />}
            <Text variant="caption" color="muted">
              {formatAge(job.postedAt)}
            </Text>
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  picture: { width: 52, height: 52, borderRadius: radius.control, overflow: 'hidden' },
  selected: { backgroundColor: colors.tealTint },
}));
