import { EXPERIENCE_LABELS, EXPERIENCE_LEVELS, type ExperienceLevel, STYLE_LABELS } from '@scuba-social/core/accounts';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useNavigator } from '../../../navigation/index.ts';
import { useMe } from '../../../session/index.ts';
import { Button, Chip, Column, formatInstant, Icon, Row, Screen, Section, Text, useTheme } from '../../../ui/index.ts';
import { InvitationNotices } from '../../business/index.ts';
import { MyAvatar } from './my-avatar.tsx';
import { ProfileLinks } from './profile-links.tsx';
import { StaleProfileNotice, UnconfirmedEmailNotice } from './profile-notices.tsx';

function ExperienceGauge({ level }: { level: ExperienceLevel }): ReactNode {
  const { colors, radius } = useTheme();
  const reached = EXPERIENCE_LEVELS.indexOf(level);
  return (
    <Column gap="sm">
      <Row justify="space-between" align="baseline">
        <Text variant="overline" color="muted">
          Experience
        </Text>
        <Text variant="title">{EXPERIENCE_LABELS[level]}</Text>
      </Row>
      <Row gap="xs" aria-hidden>
        {EXPERIENCE_LEVELS.map((step, index) => (
          <View
            key={step}
            style={{
              flex: 1,
              height: 6,
              borderRadius: radius.round,
              backgroundColor: index <= reached ? colors.teal : colors.line,
            }}
          />
        ))}
      </Row>
    </Column>
  );
}

function ProfileHero(): ReactNode {
  const me = useMe();
  return (
    <>
      <Row gap="lg">
        <MyAvatar name={me.displayName} size={88} />
        <Column gap="xs" grow>
          <Text variant="display" heading={2}>
            {me.displayName}
          </Text>
          {me.region !== '' && (
            <Row gap="xs">
              <Icon icon={MapPin} size={16} color="teal" />
              <Text>{me.region}</Text>
            </Row>
          )}
          <Text variant="small" color="muted">
            Joined {formatInstant(me.createdAt, 'monthYear')}
          </Text>
        </Column>
      </Row>
      <ExperienceGauge level={me.experienceLevel} />
    </>
  );
}

export function ProfileScreen(): ReactNode {
  const { style } = useMe();
  const navigator = useNavigator();
  return (
    <Screen
      title="Profile"
      hero={<ProfileHero />}
      actions={
        <Button label="Edit profile" variant="primary" icon={Pencil} compact {...navigator.link('EditProfile')} />
      }
    >
      <StaleProfileNotice />
      <UnconfirmedEmailNotice />
      <InvitationNotices />
      <Section title="Diving style">
        {style.length === 0 ? (
          <Text color="muted">Reefs, wrecks or caves? Edit your profile to say what you love.</Text>
        ) : (
          <Row gap="sm" wrap>
            {style.map((each) => (
              <Chip key={each} label={STYLE_LABELS[each]} />
            ))}
          </Row>
        )}
      </Section>
      <ProfileLinks />
    </Screen>
  );
}
