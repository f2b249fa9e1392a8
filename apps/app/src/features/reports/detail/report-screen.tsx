import type { Report } from '@scuba-social/core/reports';
import MapPin from 'lucide-react-native/icons/map-pin';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import { type ReactNode, useMemo } from 'react';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import { useMe } from '../../../session/index.ts';
import {
  Button,
  Column,
  EmptyState,
  formatAge,
  isMissing,
  ListGroup,
  ListRow,
  QueryView,
  radius,
  Screen,
  Text,
} from '../../../ui/index.ts';
import { CommentsSection } from '../../comments/index.ts';
import { formatPosition, MapView } from '../../map/index.ts';
import { FlagButton } from '../../moderation/index.ts';
import { PersonRow } from '../../people/index.ts';
import { PhotoStrip } from '../../photos/index.ts';
import { useRefreshReports, useReport } from '../queries.ts';
import { ReportBadges } from '../report-badges.tsx';
import { usePlaceName } from '../use-place-name.ts';
import { describeReadings, TYPES } from '../wording.ts';
import { ReportMenu } from './report-menu.tsx';
import { VerificationCard } from './verification-card.tsx';

function Place({ report }: { report: Report }): ReactNode {
  const navigator = useNavigator();
  const { id, siteId, lat, lng } = report;
  const label = usePlaceName(report);
  const pins = useMemo(() => [{ id, label, lat, lng }], [id, label, lat, lng]);
  if (siteId === null) {
    const style = { height: 200, borderRadius: radius.card };
    return (
      <Column gap="sm">
        <MapView label="Map of the report" pins={pins} selectedId={id} interactive={false} style={style} />
        <Text variant="small" color="muted" tabular selectable>
          {formatPosition(report)}
        </Text>
      </Column>
    );
  }
  return (
    <ListGroup>
      <ListRow icon={MapPin} title={label} subtitle="Open the site" {...navigator.link('Site', { id: siteId })} />
    </ListGroup>
  );
}

function ReportPage({ report }: { report: Report }): ReactNode {
  const { id, author, type, text, photoIds, revision, createdAt } = report;
  const me = useMe();
  const refresh = useRefreshReports();
  const place = usePlaceName(report);
  const readings = describeReadings(report, me.units);
  return (
    <Screen
      title={`${TYPES[type].label} report`}
      subtitle={place}
      actions={author.id === me.id ? <ReportMenu report={report} /> : <FlagButton type="report" id={report.id} />}
    >
      <Column gap="md">
        <PersonRow person={author} detail={`${formatAge(createdAt)}${revision > 1 ? ' · Edited' : ''}`} />
        <ReportBadges report={report} />
        {readings !== '' && <Text variant="title">{readings}</Text>}
        {text !== '' && <Text selectable>{text}</Text>}
        {photoIds.length > 0 && (
          <PhotoStrip photos={photoIds.map((photoId) => ({ ownerId: author.id, id: photoId }))} height={200} />
        )}
      </Column>
      <Column gap="md">
        <VerificationCard report={report} />
        <Place report={report} />
      </Column>
      <CommentsSection parent={{ parentType: 'report', parentId: id }} onChanged={refresh} />
    </Screen>
  );
}

export function ReportScreen(): ReactNode {
  const { id } = useParams('Report');
  const navigator = useNavigator();
  const query = useReport(id);
  const isGone = isMissing(query.error);
  if (query.data && !isGone) return <ReportPage key={id} report={query.data} />;
  return (
    <Screen title="Report">
      {isGone ? (
        <EmptyState icon={MegaphoneOff} title="Report not found" message="It has been deleted or hidden.">
          <Button label="See other reports" {...navigator.link('Reports', {})} />
        </EmptyState>
      ) : (
        <QueryView query={query}>{() => null}</QueryView>
      )}
    </Screen>
  );
}
