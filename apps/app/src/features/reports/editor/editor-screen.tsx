import { zodResolver } from '@hookform/resolvers/zod';
import type { Report, ReportInput } from '@scuba-social/core/reports';
import { type ReactNode, useRef } from 'react';
import { useForm } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { useAccount } from '../../../account/index.ts';
import { api, dataOf } from '../../../api/index.ts';
import { useLeaveGuard, useNavigator, useParams } from '../../../navigation/index.ts';
import { useUnits } from '../../../session/index.ts';
import { Banner, Button, QueryView, Screen, useSubmit } from '../../../ui/index.ts';
import { useRefreshReports, useReport } from '../queries.ts';
import { ReportFields } from './report-fields.tsx';
import { formOf, type ReportForm, reportFormSchema } from './report-form.ts';

function Editor({ report, siteId }: { report?: Report; siteId?: string | undefined }): ReactNode {
  const navigator = useNavigator();
  const units = useUnits();
  const { photos } = useAccount();
  const refresh = useRefreshReports();
  const scroller = useRef<ScrollView>(null);
  const form = useForm<ReportForm, unknown, ReportInput>({
    resolver: zodResolver(reportFormSchema(report, units)),
    defaultValues: formOf(report, siteId, units),
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty, () => photos.release(form.getValues('photoIds')));

  const { submit, busy, failure } = useSubmit(form, async (body) => {
    await photos.uploadHeld(body.photoIds);
    const { id } = await dataOf(
      report
        ? api.PUT('/api/reports/{id}', { params: { path: { id: report.id } }, body })
        : api.POST('/api/reports', { body }),
    );
    void refresh();
    allowLeaving();
    if (report) navigator.goBack();
    else navigator.replace('Report', { id });
  });

  function send(): void {
    // Neither the type nor the place can take the focus, which would bring its error into view.
    const { type, place, siteId: chosenId, position } = form.getValues();
    if (!type || !(place === 'site' ? chosenId : position)) scroller.current?.scrollTo({ y: 0 });
    submit();
  }

  return (
    <Screen
      title={report ? 'Edit report' : 'New report'}
      scrollRef={scroller}
      footer={
        <>
          {failure}
          <Button label={report ? 'Save report' : 'Send report'} variant="primary" loading={busy} onPress={send} />
        </>
      }
    >
      {report && report.verifyCount > 0 && (
        <Banner message="Changing anything but the photos clears this report's confirmations." />
      )}
      <ReportFields control={form.control} />
    </Screen>
  );
}

function ExistingReport({ id }: { id: string }): ReactNode {
  const query = useReport(id);
  if (query.data) return <Editor report={query.data} />;
  return (
    <Screen title="Edit report">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

export function ReportEditorScreen(): ReactNode {
  const { id, siteId } = useParams('ReportEditor');
  return id ? <ExistingReport id={id} /> : <Editor siteId={siteId} />;
}
