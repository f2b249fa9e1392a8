import { normalizeCode } from '@scuba-social/core/common';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { api, dataOf } from '../../../api/index.ts';
import { useParams, useSetParams } from '../../../navigation/index.ts';
import { Button, errorMessage, Screen, Seascape, Text, TextField, useTheme } from '../../../ui/index.ts';
import { BOOKINGS, useSeatDefaults } from '../queries.ts';
import { GroupForm } from './group-form.tsx';

export function JoinGroupScreen(): ReactNode {
  const code = normalizeCode(useParams('JoinGroup').code ?? '');
  const setParams = useSetParams('JoinGroup');
  const { radius } = useTheme();
  const [typed, setTyped] = useState(code);
  const defaults = useSeatDefaults();
  const group = useQuery({
    queryKey: [BOOKINGS, 'group', code],
    queryFn: () => dataOf(api.GET('/api/groups/{code}', { params: { path: { code } } })),
    enabled: code !== '',
    meta: { live: [BOOKINGS] },
    // Each try counts against the limit on guessing, and one made offline should say so at once.
    retry: false,
    networkMode: 'always',
    refetchOnWindowFocus: false,
    gcTime: 0,
  });
  if (group.data && defaults.data) return <GroupForm code={code} group={group.data} defaults={defaults.data} />;

  const wanted = normalizeCode(typed);
  function find(): void {
    if (wanted !== code) setParams({ code: wanted });
    else if (code) void Promise.all([group.refetch(), defaults.refetch()]);
  }
  const error = group.error ?? defaults.error;
  const footer = (
    <Button label="Find group" variant="primary" disabled={!wanted} loading={group.isFetching} onPress={find} />
  );
  return (
    <Screen title="Join with code" width="narrow" footer={footer}>
      <Seascape seed="join a group" style={{ height: 140, borderRadius: radius.card }} />
      <Text color="muted">
        Whoever made the booking has a code of 8 letters and digits. You see the trip and its price before you join.
      </Text>
      <TextField
        label="Group code"
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        maxLength={20}
        value={typed}
        error={error && wanted === code ? errorMessage(error) : undefined}
        onChange={setTyped}
        onSubmitEditing={find}
      />
    </Screen>
  );
}
