import { type Dive, diveFieldsSchema } from '@scuba-social/core/logbook';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { deviceQueryOptions, useAccount } from '../../../account/index.ts';
import { useParams } from '../../../navigation/index.ts';
import { useMe } from '../../../session/index.ts';
import { QueryView, Screen } from '../../../ui/index.ts';
import { MissingDive } from '../missing-dive.tsx';
import { useLogbook } from '../queries.ts';
import { DiveEditor } from './dive-editor.tsx';
import { toDiveForm } from './dive-form.ts';
import { newDive } from './new-dive.ts';
import { UnsavedInput } from './unsaved-input.ts';
import type { EditorStart } from './use-dive-editor.ts';

/** Reads once what the editor starts from, so that a sync never changes a form under the diver's hands. */
function EditorLoader({ id, title, site }: { id?: string; title: string; site?: Partial<Dive> }): ReactNode {
  const account = useAccount();
  const logbook = useLogbook();
  const { units, defaultVisibility } = useMe();

  async function start(): Promise<EditorStart | null> {
    const unsaved = new UnsavedInput(account.store, id);
    const recovered = await unsaved.find();
    if (recovered) return { ...recovered, isNew: !id, unsaved };
    const base = id
      ? (await logbook.find(id))?.dive
      : { ...newDive((await logbook.list({}, { limit: 1 }))[0]?.dive, defaultVisibility, account.now()), ...site };
    return base ? { base, units, form: toDiveForm(base, units), isNew: !id, unsaved } : null;
  }

  const query = useQuery({ ...deviceQueryOptions([]), queryKey: ['device', 'editor', id], queryFn: start, gcTime: 0 });
  if (query.data) return <DiveEditor title={title} start={query.data} />;
  return (
    <Screen title={title}>
      <QueryView query={query}>{() => <MissingDive />}</QueryView>
    </Screen>
  );
}

export function NewDiveScreen(): ReactNode {
  const site = diveFieldsSchema.pick({ siteId: true, siteName: true }).safeParse(useParams('NewDive')).data;
  return <EditorLoader title="Log a dive" site={site} />;
}

export function EditDiveScreen(): ReactNode {
  const { id } = useParams('EditDive');
  return <EditorLoader key={id} id={id} title="Edit dive" />;
}
