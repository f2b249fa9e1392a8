import type { Operator, ShowcasedSite } from '@scuba-social/core/operators';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { api } from '../../../api/index.ts';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import { Button, EmptyState, ListGroup, ListRow, Menu, Row, Screen, Text, toast } from '../../../ui/index.ts';
import { SiteSheet } from '../../sites/index.ts';
import { useShopAction } from '../queries.ts';
import { ShopGate } from '../shop-gate.tsx';
import { ConditionsSheet } from './conditions-sheet.tsx';

const SITE_PATH = '/api/operators/{operatorId}/sites/{siteId}';
const PURPOSE = 'Showcased sites appear on your public page, and your team can post their conditions.';

function ShowcasedSites({ shop }: { shop: Operator }): ReactNode {
  const { navigate } = useNavigator();
  const [adding, setAdding] = useState(false);
  const [reportingOn, setReportingOn] = useState<ShowcasedSite | null>(null);
  const isOwner = shop.role === 'owner';

  const add = useShopAction((siteId: string) =>
    api.PUT(SITE_PATH, { params: { path: { operatorId: shop.id, siteId } } }),
  );
  const remove = useShopAction(async ({ id: siteId, name }: ShowcasedSite) => {
    await api.DELETE(SITE_PATH, { params: { path: { operatorId: shop.id, siteId } } });
    toast(`Removed ${name}.`, { action: { label: 'Undo', onPress: () => add.mutate(siteId) } });
  });

  const actionsOn = (site: ShowcasedSite): ReactNode => (
    <Row>
      <Button
        compact
        label="Conditions"
        accessibilityLabel={`Post conditions at ${site.name}`}
        onPress={() => setReportingOn(site)}
      />
      <Menu
        label={site.name}
        items={[
          { label: 'Open the site’s page', icon: MapPin, onPress: () => navigate('Site', { id: site.id }) },
          ...(isOwner ? [{ label: 'Remove', icon: Trash, destructive: true, onPress: () => remove.mutate(site) }] : []),
        ]}
      />
    </Row>
  );

  return (
    <Screen
      title="Showcased sites"
      actions={
        isOwner && <Button compact label="Add site" icon={Plus} variant="primary" onPress={() => setAdding(true)} />
      }
    >
      {shop.sites.length === 0 ? (
        <EmptyState title={isOwner ? 'Where do you dive?' : 'The owner has added no sites'} message={PURPOSE} />
      ) : (
        <>
          <Text color="muted">{PURPOSE}</Text>
          <ListGroup>
            {shop.sites.map((site) => (
              <ListRow key={site.id} title={site.name} subtitle={site.place} trailing={actionsOn(site)} />
            ))}
          </ListGroup>
        </>
      )}
      {adding && (
        <SiteSheet
          value={{ siteId: null, siteName: '' }}
          onChange={({ siteId }) => siteId && add.mutate(siteId)}
          onClose={() => setAdding(false)}
        />
      )}
      {reportingOn && <ConditionsSheet operatorId={shop.id} site={reportingOn} onClose={() => setReportingOn(null)} />}
    </Screen>
  );
}

export function ShowcasedSitesScreen(): ReactNode {
  return (
    <ShopGate operatorId={useParams('ShowcasedSites').operatorId} title="Showcased sites">
      {(shop) => <ShowcasedSites shop={shop} />}
    </ShopGate>
  );
}
