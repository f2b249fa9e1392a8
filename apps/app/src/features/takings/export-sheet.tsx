import { zodResolver } from '@hookform/resolvers/zod';
import type { Operator } from '@scuba-social/core/operators';
import { type ReportRange, reportRangeSchema } from '@scuba-social/core/takings';
import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { api, dataOf } from '../../api/index.ts';
import { saveText } from '../../platform/file-export/index.ts';
import { Button, FormDateField, Sheet, Text, useSubmit } from '../../ui/index.ts';

interface ExportProps {
  shop: Operator;
  range: ReportRange;
}

function ExportSheet({ shop, range, onClose }: ExportProps & { onClose: () => void }): ReactNode {
  const form = useForm({ resolver: zodResolver(reportRangeSchema), defaultValues: range });
  const { submit, busy, failure } = useSubmit(form, async (query) => {
    const params = { path: { operatorId: shop.id }, query };
    const csv = await dataOf(api.GET('/api/operators/{operatorId}/revenue/csv', { params, parseAs: 'text' }));
    // Reading a reply as text drops the byte-order mark, which Excel needs.
    await saveText(`ledger-${query.from}-to-${query.to}.csv`, 'text/csv', csv.replace(/^\ufeff?/, '\ufeff'));
    onClose();
  });
  return (
    <Sheet
      visible
      title="Export for the accountant"
      onClose={onClose}
      footer={<Button label="Download CSV" variant="primary" loading={busy} onPress={submit} />}
    >
      <Text color="muted">One row for each sale, refund, fee and payout, by the shop’s clock ({shop.timeZone}).</Text>
      <FormDateField control={form.control} name="from" label="First day" />
      <FormDateField control={form.control} name="to" label="Last day" />
      {failure}
    </Sheet>
  );
}

export function ExportButton(props: ExportProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button compact label="Export CSV" icon={Download} onPress={() => setOpen(true)} />
      {isOpen && <ExportSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
