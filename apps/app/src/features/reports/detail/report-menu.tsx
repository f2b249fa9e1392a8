import type { Report } from '@scuba-social/core/reports';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import PenLine from 'lucide-react-native/icons/pen-line';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { api } from '../../../api/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { confirm, Menu, type MenuItem } from '../../../ui/index.ts';
import { useReportChange } from '../queries.ts';

/** What the author can do with their report. */
export function ReportMenu({ report: { id, severity, resolvedAt } }: { report: Report }): ReactNode {
  const navigator = useNavigator();
  const params = { path: { id } };
  const isOpen = resolvedAt === null;
  const resolving = useReportChange(() =>
    api.PUT('/api/reports/{id}/resolved', { params, body: { resolved: isOpen } }),
  );
  const deletion = useReportChange(() => api.DELETE('/api/reports/{id}', { params }).then(navigator.goBack));

  async function remove(): Promise<void> {
    const question = { title: 'Delete this report?', message: 'Its comments go too.', confirmLabel: 'Delete report' };
    if (await confirm({ ...question, destructive: true })) deletion.mutate();
  }

  const resolve: MenuItem = isOpen
    ? { label: 'Mark as resolved', icon: CircleCheck, onPress: resolving.mutate }
    : { label: 'Reopen', icon: RotateCcw, onPress: resolving.mutate };
  const items = [
    ...(severity !== 'info' || !isOpen ? [resolve] : []),
    { label: 'Edit report', icon: PenLine, onPress: () => navigator.navigate('ReportEditor', { id }) },
    { label: 'Delete report', icon: Trash, destructive: true, onPress: remove },
  ];
  return <Menu label="More" items={items} />;
}
