import { zodResolver } from '@hookform/resolvers/zod';
import { newId } from '@scuba-social/core/common';
import { type OwnSite, type SiteInput, siteChanges } from '@scuba-social/core/sites';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { api } from '../../../api/index.ts';
import { useLeaveGuard, useNavigator, useParams } from '../../../navigation/index.ts';
import { useUnits } from '../../../session/index.ts';
import { Button, FormSwitchRow, FormTextField, QueryView, Screen, Text, toast, useSubmit } from '../../../ui/index.ts';
import { useSiteDetail } from '../detail/site-detail.ts';
import { refreshSites } from '../directory/my-sites.ts';
import { SiteFields } from './site-fields.tsx';
import { formOf, type SiteForm, siteFormSchema } from './site-form.ts';

function Editor({ site: latest }: { site: OwnSite | undefined }): ReactNode {
  const navigator = useNavigator();
  const queries = useQueryClient();
  const units = useUnits();
  // As it was when the form opened, so that a correction names only what this diver changed.
  const [site] = useState(latest);
  const [id] = useState(() => site?.id ?? newId());
  const isCorrection = site?.status === 'listed';
  const form = useForm<SiteForm, unknown, SiteInput>({
    resolver: zodResolver(siteFormSchema(site, units)),
    defaultValues: formOf(site, site?.status !== 'private', units),
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);

  const { submit, busy, failure } = useSubmit(form, async (input) => {
    const params = { path: { id } };
    if (isCorrection) {
      await api.POST('/api/sites/{id}/corrections', {
        params,
        body: { changes: siteChanges(site, input), note: form.getValues('note') },
      });
      toast('Thank you. A moderator will look at it.');
    } else {
      await api.PUT('/api/sites/{id}', { params, body: input });
    }
    await refreshSites(queries);
    allowLeaving();
    if (site) navigator.goBack();
    else navigator.replace('Site', { id });
  });

  const ownTitle = site ? 'Edit site' : 'Add a site';
  return (
    <Screen
      title={isCorrection ? 'Suggest a correction' : ownTitle}
      footer={
        <>
          {failure}
          <Button
            label={isCorrection ? 'Send correction' : 'Save site'}
            variant="primary"
            loading={busy}
            onPress={submit}
          />
        </>
      }
    >
      <SiteFields form={form} siteId={id} />
      {isCorrection ? (
        <FormTextField
          control={form.control}
          name="note"
          label="Note for the moderator"
          hint="How do you know?"
          multiline
        />
      ) : (
        <FormSwitchRow
          control={form.control}
          name="suggest"
          label="Suggest it for the directory"
          hint="You can log dives here at once. Others see it only if a moderator approves."
        />
      )}
      <Text variant="caption" color="muted">
        What goes into the directory is shared under the Open Database License.
      </Text>
    </Screen>
  );
}

function ExistingSite({ id }: { id: string }): ReactNode {
  const detail = useSiteDetail(id);
  if (detail.data) return <Editor site={detail.data} />;
  return (
    <Screen title="Edit site">
      <QueryView query={detail}>{() => null}</QueryView>
    </Screen>
  );
}

export function SiteEditorScreen(): ReactNode {
  const { id } = useParams('SiteEditor');
  return id ? <ExistingSite id={id} /> : <Editor site={undefined} />;
}
