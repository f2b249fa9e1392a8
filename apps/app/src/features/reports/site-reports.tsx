import type { Report } from '@scuba-social/core/reports';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useAccountIfSignedIn } from '../../account/index.ts';
import { api, dataOf } from '../../api/index.ts';
import { useNavigator } from '../../navigation/index.ts';
import {
  Button,
  Column,
  formatAge,
  Icon,
  ListGroup,
  makeStyles,
  QueryView,
  Section,
  SkeletonRows,
  Text,
  Touchable,
} from '../../ui/index.ts';
import { REPORT_TOPICS, REPORTS_KEY } from './queries.ts';
import { ReportRow } from './report-row.tsx';

function useSiteReports(id: string): UseQueryResult<{ dangers: Report[]; recent: Report[] }> {
  return useQuery({
    queryKey: [...REPORTS_KEY, 'site', id],
    queryFn: () => dataOf(api.GET('/api/sites/{id}/reports', { params: { path: { id } } })),
    enabled: useAccountIfSignedIn() !== undefined,
    meta: { live: REPORT_TOPICS, offline: true },
  });
}

/** The dangers that stand at a site, for the top of its page. */
export function SiteDangers({ siteId }: { siteId: string }): ReactNode {
  const styles = useStyles();
  const navigator = useNavigator();
  const dangers = useSiteReports(siteId).data?.dangers ?? [];
  if (dangers.length === 0) return null;
  return (
    <Column role="group" aria-label="Dangers" gap="sm">
      {dangers.map(({ id, text, verified, createdAt }) => (
        <Touchable key={id} {...navigator.link('Report', { id })} feedback="fade" style={styles.danger}>
          <Icon icon={TriangleAlert} color="danger" size={24} />
          <Column grow>
            <Text variant="strong" color="danger">
              Danger reported
            </Text>
            <Text variant="small" numberOfLines={4}>
              {text}
            </Text>
            <Text variant="caption" color="muted">
              {`${verified ? 'Verified' : 'Unconfirmed'} · ${formatAge(createdAt)}`}
            </Text>
          </Column>
          <Icon icon={ChevronRight} color="danger" />
        </Touchable>
      ))}
    </Column>
  );
}

export function SiteReports({ siteId }: { siteId: string }): ReactNode {
  const navigator = useNavigator();
  const query = useSiteReports(siteId);
  if (!useAccountIfSignedIn()) {
    return (
      <Section title="Recent reports">
        <Button
          label="Sign in to see reports and dangers"
          onPress={() => navigator.signInFor('Site', { id: siteId })}
        />
      </Section>
    );
  }
  const all = Boolean(query.data?.recent.length) && (
    <Button label="All reports" variant="ghost" compact {...navigator.link('Reports', { siteId })} />
  );
  return (
    <Section title="Recent reports" action={all}>
      <QueryView query={query} skeleton={<SkeletonRows count={1} />} errorTitle="Reports unavailable">
        {({ recent }) =>
          recent.length === 0 ? (
            <Text color="muted">No reports yet. If you have dived here lately, tell others how it was.</Text>
          ) : (
            <ListGroup>
              {recent.map((report) => (
                <ReportRow key={report.id} report={report} atSite />
              ))}
            </ListGroup>
          )
        }
      </QueryView>
    </Section>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  danger: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.danger,
    backgroundColor: colors.dangerTint,
  },
}));
