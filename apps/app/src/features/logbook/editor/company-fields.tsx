import { newId } from '@scuba-social/core/common';
import type { Buddy } from '@scuba-social/core/logbook';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Column, TextField } from '../../../ui/index.ts';
import { useFriends } from '../../people/index.ts';
import { buddyNamed } from './dive-form.ts';
import { FriendSuggestions } from './friend-suggestions.tsx';
import { NamesField } from './names-field.tsx';
import { Suggestions } from './suggestions.tsx';
import type { DiveFormApi } from './use-dive-editor.ts';

function BuddiesField({ form: { control } }: { form: DiveFormApi }): ReactNode {
  const { field: buddies } = useController({ control, name: 'buddies' });
  const { field: text, fieldState } = useController({ control, name: 'buddyText' });
  const names = buddies.value.map((buddy) => buddy.name);
  const friends = useFriends().data ?? [];
  function add({ name, userId }: Omit<Buddy, 'id'>): void {
    buddies.onChange([...buddies.value, { id: newId(), name, userId }]);
    text.onChange('');
  }
  return (
    <NamesField
      label="Buddies"
      addLabel="Add buddy"
      names={names}
      text={text.value}
      error={fieldState.error?.message}
      onText={text.onChange}
      onAdd={(added) => buddies.onChange([...buddies.value, ...added.map(buddyNamed)])}
      onRemove={(name) => buddies.onChange(buddies.value.filter((buddy) => buddy.name !== name))}
    >
      <FriendSuggestions
        friends={friends}
        typed={text.value}
        takenIds={buddies.value.map((buddy) => buddy.userId)}
        onPick={({ id, displayName }) => add({ name: displayName, userId: id })}
      />
      <Suggestions
        itemsOf={(dive) => dive.buddies}
        nameOf={(buddy) => buddy.name}
        typed={text.value}
        taken={names}
        onPick={add}
      />
    </NamesField>
  );
}

function TripField({ form: { control } }: { form: DiveFormApi }): ReactNode {
  const { field, fieldState } = useController({ control, name: 'trip' });
  return (
    <Column gap="xs">
      <TextField label="Trip" value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
      <Suggestions itemsOf={(dive) => [dive.trip ?? '']} nameOf={String} typed={field.value} onPick={field.onChange} />
    </Column>
  );
}

function TagsField({ form: { control } }: { form: DiveFormApi }): ReactNode {
  const { field: tags } = useController({ control, name: 'tags' });
  const { field: text, fieldState } = useController({ control, name: 'tagText' });
  function add(added: string[]): void {
    tags.onChange([...tags.value, ...added]);
    text.onChange('');
  }
  return (
    <NamesField
      label="Tags"
      addLabel="Add tag"
      names={tags.value}
      text={text.value}
      error={fieldState.error?.message}
      onText={text.onChange}
      onAdd={add}
      onRemove={(name) => tags.onChange(tags.value.filter((tag) => tag !== name))}
    >
      <Suggestions
        itemsOf={(dive) => dive.tags}
        nameOf={String}
        typed={text.value}
        taken={tags.value}
        onPick={(tag) => add([tag])}
      />
    </NamesField>
  );
}

export function CompanyFields({ form }: { form: DiveFormApi }): ReactNode {
  return (
    <>
      <BuddiesField form={form} />
      <TripField form={form} />
      <TagsField form={form} />
    </>
  );
}
