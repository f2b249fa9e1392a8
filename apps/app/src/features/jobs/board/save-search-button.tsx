import type { JobFilters } from '@scuba-social/core/jobs';
import { dequal } from 'dequal';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useAccountIfSignedIn } from '../../../account/index.ts';
import { api } from '../../../api/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { Button, toast } from '../../../ui/index.ts';
import { useJobsAction, useSavedSearches } from '../queries.ts';

export function SaveSearchButton({ filters }: { filters: JobFilters }): ReactNode {
  const { link, signInFor } = useNavigator();
  const isSignedIn = useAccountIfSignedIn() !== undefined;
  const isSaved = useSavedSearches().data?.some((search) => dequal(search.filters, filters));
  const saving = useJobsAction(async () => {
    await api.POST('/api/me/job-searches', { body: filters });
    toast('You will be told of new jobs that match');
  });
  if (isSaved)
    return (
      <Button label="Search saved" icon={BellRing} variant="ghost" compact {...link('Jobs', { view: 'searches' })} />
    );
  return (
    <Button
      label="Save this search"
      icon={BellPlus}
      variant="ghost"
      compact
      loading={saving.isPending}
      onPress={() => (isSignedIn ? saving.mutate() : signInFor('Jobs', filters))}
    />
  );
}
