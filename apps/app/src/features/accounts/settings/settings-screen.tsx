import { PAGE_NAMES, PAGE_TITLES } from '@scuba-social/core/pages';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Database from 'lucide-react-native/icons/database';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useNavigator } from '../../../navigation/index.ts';
import { useMe } from '../../../session/index.ts';
import { Badge, Card, ListGroup, ListRow, RadioList, Screen, Section, SwitchRow, Text } from '../../../ui/index.ts';
import { VISIBILITY_OPTIONS } from '../visibility-options.ts';
import { DivesBeforeLogSetting } from './dives-before-log-setting.tsx';
import { DownloadDataRow } from './download-data-row.tsx';
import { saveSetting } from './save-setting.ts';
import { SignOutRow } from './sign-out-row.tsx';
import { UnitsSetting } from './units-setting.tsx';

export function SettingsScreen(): ReactNode {
  const { defaultVisibility, suggestAsBuddy, email, emailConfirmed, phone } = useMe();
  const navigator = useNavigator();
  return (
    <Screen title="Settings">
      <Section title="Logbook">
        <UnitsSetting />
        <DivesBeforeLogSetting />
      </Section>

      <Section title="Default visibility">
        <Card padding="none">
          <RadioList
            label="Default visibility"
            options={VISIBILITY_OPTIONS}
            value={defaultVisibility}
            onChange={(chosen) => saveSetting({ defaultVisibility: chosen })}
          />
        </Card>
        <Text variant="caption" color="muted">
          For dives that you log from now on. Imported dives always start private.
        </Text>
      </Section>

      <Section title="People">
        <ListGroup>
          <SwitchRow
            label="Suggest me as a buddy"
            value={suggestAsBuddy}
            onChange={(chosen) => saveSetting({ suggestAsBuddy: chosen })}
          />
          <ListRow icon={Ban} title="Blocked people" {...navigator.link('BlockedPeople')} />
        </ListGroup>
      </Section>

      <Section title="Notifications">
        <ListGroup>
          <ListRow icon={Bell} title="Choose what you hear about" {...navigator.link('NotificationSettings')} />
          <ListRow icon={Mail} title="E-mail from shops" {...navigator.link('ShopNews')} />
        </ListGroup>
      </Section>

      <Section title="Account">
        <ListGroup>
          {email && (
            <ListRow
              icon={Mail}
              title={email}
              trailing={emailConfirmed ? null : <Badge label="Unconfirmed" tone="warning" />}
            />
          )}
          {phone && <ListRow icon={Smartphone} title={phone} />}
          <ListRow icon={ShieldCheck} title="Account standing" {...navigator.link('Standing')} />
          <SignOutRow />
        </ListGroup>
      </Section>

      <Section title="Your data">
        <ListGroup>
          <DownloadDataRow />
          <ListRow icon={Trash} title="Delete account" destructive {...navigator.link('DeleteAccount')} />
        </ListGroup>
      </Section>

      <Section title="About">
        <ListGroup>
          {PAGE_NAMES.map((name) => (
            <ListRow key={name} icon={FileText} title={PAGE_TITLES[name]} {...navigator.link('Page', { name })} />
          ))}
          <ListRow icon={Database} title="Data sources" {...navigator.link('DataSources')} />
        </ListGroup>
      </Section>
    </Screen>
  );
}
