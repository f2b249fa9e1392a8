import { useQueryClient } from '@tanstack/react-query';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { useAccountIfSignedIn } from '../../../account/index.ts';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import {
  Banner,
  Button,
  Column,
  EmptyState,
  errorMessage,
  isMissing,
  QueryView,
  Screen,
  Section,
  Skeleton,
  Text,
} from '../../../ui/index.ts';
import { Placements } from '../../marketing/index.ts';
import { SitePosts } from '../../network/index.ts';
import { OfferingShelf } from '../../offerings/index.ts';
import { PhotoStrip } from '../../photos/index.ts';
import { SiteDangers, SiteReports } from '../../reports/index.ts';
import { ReviewsSection } from '../../reviews/index.ts';
import { type KnownSite, useSiteIndex } from '../directory/lists.ts';
import { refreshSites } from '../directory/my-sites.ts';
import { ConditionsSection } from './conditions-section.tsx';
import { LocationSection } from './location-section.tsx';
import { MarineLifeSection } from './marine-life-section.tsx';
import { MyDivesSection } from './my-dives-section.tsx';
import { isOwn, SiteActions, SuggestionNotice } from './site-actions.tsx';
import { useSiteDetail } from './site-detail.ts';
import { SiteHero } from './site-hero.tsx';
import { TemperatureSection } from './temperature-section.tsx';

function About({ site }: { site: KnownSite }): ReactNode {
  const navigator = useNavigator();
  return (
    <Column gap="md">
      {site.description !== '' && <Text>{site.description}</Text>}
      {site.otherNames.length > 0 && (
        <Text variant="small" color="muted">{`Also known as ${site.otherNames.join(', ')}`}</Text>
      )}
      {site.safetyNotes !== '' && (
        <Banner tone="warning" icon={ShieldAlert} title="Safety" message={site.safetyNotes} />
      )}
      {site.description === '' && !isOwn(site) && (
        <Banner
          tone="neutral"
          message="Nobody has described this site yet."
          action={{ label: 'Describe it', onPress: () => navigator.navigate('SiteEditor', { id: site.id }) }}
        />
      )}
      <Text variant="caption" color="muted">
        {site.modelLabelled
          ? 'These details are model-labelled, written by a language model. They are no substitute for a local briefing.'
          : 'A listing is no substitute for a local briefing, and is not permission to dive.'}
      </Text>
    </Column>
  );
}

function SitePage({ site, query }: { site: KnownSite; query: ReturnType<typeof useSiteDetail> }): ReactNode {
  const { id } = site;
  const { data: detail, error, fetchStatus } = query;
  const navigator = useNavigator();
  const queries = useQueryClient();
  const signedIn = useAccountIfSignedIn() !== undefined;
  return (
    <Screen
      title={site.name}
      hero={<SiteHero site={site} detail={detail} />}
      actions={<SiteActions site={site} />}
      floating={
        !isOwn(site) && (
          <Button
            label="Report"
            icon={Megaphone}
            variant="primary"
            {...navigator.link('ReportEditor', { siteId: id })}
          />
        )
      }
    >
      <SiteDangers siteId={id} />
      <SuggestionNotice site={site} detail={detail} />
      <About site={site} />
      {detail && <ConditionsSection conditions={detail.conditions} />}
      {!detail && fetchStatus === 'fetching' && <Skeleton height={64} />}
      {!detail && fetchStatus === 'idle' && (
        <Banner
          tone="warning"
          title="Conditions unavailable"
          message={errorMessage(error)}
          action={{ label: 'Retry', onPress: () => query.refetch() }}
        />
      )}
      {!isOwn(site) && <SiteReports siteId={id} />}
      {!isOwn(site) && <Placements query={{ surface: 'site', siteId: id }} />}
      {!isOwn(site) && <OfferingShelf title="Dive it with a shop" search={{ siteId: id }} />}
      <MarineLifeSection site={site} detail={detail} />
      {detail && <TemperatureSection months={detail.monthlyTemperatures} />}
      {detail && detail.photos.length > 0 && (
        <Section title="Photos">
          <PhotoStrip photos={detail.photos} height={132} />
        </Section>
      )}
      {signedIn && <SitePosts siteId={id} />}
      {signedIn && <MyDivesSection site={site} />}
      {!isOwn(site) && (
        <ReviewsSection
          target={{ targetType: 'site', targetId: id }}
          onChanged={() => refreshSites(queries)}
          onSignIn={() => navigator.signInFor('Site', { id })}
        />
      )}
      <LocationSection site={site} />
    </Screen>
  );
}

/** Opens at once from the device's directory, and adds what the server knows when that arrives. */
export function SiteScreen(): ReactNode {
  const { id } = useParams('Site');
  const navigator = useNavigator();
  const query = useSiteDetail(id);
  const onDevice = useSiteIndex().data?.find(id);
  const isGone = isMissing(query.error);
  const site = query.data ?? onDevice;
  if (site && !isGone) return <SitePage key={id} site={site} query={query} />;
  return (
    <Screen title="Site">
      {isGone ? (
        <EmptyState icon={MapPinOff} title="Site not found" message="It is private, or has been deleted.">
          <Button label="Browse sites" {...navigator.link('Sites', {})} />
        </EmptyState>
      ) : (
        <QueryView query={query}>{() => null}</QueryView>
      )}
    </Screen>
  );
}
