import { OPERATOR_TOPIC, type PublicOperator, shopPlace } from '@scuba-social/core/operators';
import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { $api } from '../../api/index.ts';
import { useNavigator, useParams } from '../../navigation/index.ts';
import { Button, ListGroup, ListRow, radius, Screen, Section, Text, toast } from '../../ui/index.ts';
import { HiringSection } from '../jobs/index.ts';
import { FlagButton } from '../moderation/index.ts';
import { PhotoGallery } from '../photos/index.ts';
import { OfferingCover } from './offering-card.tsx';
import { OfferingShelf } from './offering-shelf.tsx';
import { PageFallback } from './page-fallback.tsx';

function Contacts({ shop: { phone, email, website } }: { shop: PublicOperator }): ReactNode {
  const contacts = [
    { icon: Phone, title: phone, url: `tel:${phone.replace(/[^+\d]/g, '')}` },
    { icon: Mail, title: email, url: `mailto:${email}` },
    { icon: Globe, title: website.replace(/^https?:\/\//, ''), url: website },
  ].filter(({ title }) => title !== '');
  const open = (url: string): Promise<unknown> =>
    Linking.openURL(url).catch(() => toast('No app on this device can open that.', { tone: 'danger' }));
  if (contacts.length === 0) return null;
  return (
    <Section title="Contact">
      <ListGroup>
        {contacts.map(({ url, ...row }) => (
          <ListRow key={url} {...row} href={url} onPress={() => open(url)} />
        ))}
      </ListGroup>
    </Section>
  );
}

function ShopPage({ shop }: { shop: PublicOperator }): ReactNode {
  const { id, ownerId, photoIds, description, sites } = shop;
  const { link } = useNavigator();
  const cover = (
    <OfferingCover
      offering={{ id, photoOwnerId: ownerId, photoIds }}
      style={{ aspectRatio: 2, borderRadius: radius.card }}
    />
  );
  return (
    <Screen title={shop.name} subtitle={shopPlace(shop)} hero={cover} actions={<FlagButton type="shop" id={id} />}>
      {description !== '' && <Text>{description}</Text>}
      <Button label="Message operator" icon={MessageCircle} {...link('MessageTo', { type: 'shop', id })} />
      <OfferingShelf
        title="Trips, courses and rentals"
        search={{ operatorId: id }}
        emptyText="Nothing is open for booking just now."
      />
      {sites.length > 0 && (
        <Section title="Where we dive">
          <ListGroup>
            {sites.map((site) => (
              <ListRow
                key={site.id}
                icon={MapPin}
                title={site.name}
                subtitle={site.place}
                {...link('Site', { id: site.id })}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {ownerId && photoIds.length > 1 && (
        <Section title="Photos">
          <PhotoGallery ownerId={ownerId} ids={photoIds} />
        </Section>
      )}
      <HiringSection operatorId={id} />
      <Contacts shop={shop} />
    </Screen>
  );
}

export function ShopScreen(): ReactNode {
  const path = { id: useParams('Shop').id };
  const query = $api.useQuery('get', '/api/shops/{id}', { params: { path } }, { meta: { live: [OPERATOR_TOPIC] } });
  return query.data ? <ShopPage shop={query.data} /> : <PageFallback title="Shop" query={query} />;
}
