import type { Report } from '@scuba-social/core/reports';
import type { ReactNode } from 'react';
import { Photo } from '../../account/index.ts';
import { useNavigator } from '../../navigation/index.ts';
import { useUnits } from '../../session/index.ts';
import { Column, counted, formatAge, IconDisc, makeStyles, Text, Touchable } from '../../ui/index.ts';
import { describeDistance } from '../sites/index.ts';
import { ReportBadges } from './report-badges.tsx';
import { usePlaceName } from './use-place-name.ts';
import { describeReadings, SEVERITY_LOOKS, TYPES } from './wording.ts';

interface ReportRowProps {
  report: Report;
  /** In a list of one site's reports, the type heads the row instead of the place. */
  atSite?: boolean;
  distanceKm?: number | undefined;
}

export function ReportRow({ report, atSite, distanceKm }: ReportRowProps): ReactNode {
  const { id, author, type, severity, text, photoIds, commentCount, resolvedAt, createdAt } = report;
  const styles = useStyles();
  const units = useUnits();
  const navigator = useNavigator();
  const place = usePlaceName(report);
  const readings = describeReadings(report, units);
  const context = [
    !atSite && TYPES[type].label,
    distanceKm !== undefined && describeDistance(distanceKm, units),
    formatAge(createdAt),
  ];
  const byline = [author.displayName, commentCount > 0 && counted(commentCount, 'comment')];
  return (
    <Touchable {...navigator.link('Report', { id })} style={styles.row}>
      <IconDisc icon={TYPES[type].icon} tone={resolvedAt ? 'neutral' : SEVERITY_LOOKS[severity].tone} />
      <Column grow gap="xs">
        <Column>
          <Text variant="strong">{atSite ? TYPES[type].label : place}</Text>
          <Text variant="caption" color="muted">
            {context.filter(Boolean).join(' · ')}
          </Text>
        </Column>
        <ReportBadges report={report} />
        {readings !== '' && <Text variant="label">{readings}</Text>}
        {text !== '' && (
          <Text variant="small" numberOfLines={3}>
            {text}
          </Text>
        )}
        <Text variant="caption" color="muted">
          {byline.filter(Boolean).join(' · ')}
        </Text>
      </Column>
      {photoIds[0] && <Photo ownerId={author.id} id={photoIds[0]} size="small" style={styles.photo} />}
    </Touchable>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  row: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  photo: { width: 64, height: 64, borderRadius: radius.control },
}));
