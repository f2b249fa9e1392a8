import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Database from 'lucide-react-native/icons/database';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useNavigator } from '../../../navigation/index.ts';
import { useMe } from '../../../session/index.ts';
import { Badge, Card, ListGroup, ListRow, RadioList, Screen, Section, SwitchRow, Text } from '../../../ui/index.ts';
import { VISIBILITY_OPTIONS } from '../visibility-options.ts';
import { DivesBeforeLogSetting } from './dives-before-log-setting.tsx';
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
          <SignOutRow />
        </ListGroup>
      </Section>

      <Section title="About">
        <ListGroup>
          <ListRow icon={Database} title="Data sources" {...navigator.link('DataSources')} />
        </ListGroup>
      </Section>
    </Screen>
  );
}
