import { PEOPLE_TOPIC, type Person } from '@scuba-social/core/people';
import Ban from 'lucide-react-native/icons/ban';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { api } from '../../../api/index.ts';
import { confirm, type MenuItem } from '../../../ui/index.ts';
import { useChange } from '../use-change.ts';

export interface FriendActions extends Record<'add' | 'withdraw' | 'accept' | 'decline' | 'unblock', () => void> {
  unfriendItem: MenuItem;
  blockItem: MenuItem;
  busy: boolean;
}

export function useFriendActions({ id, displayName: name }: Person): FriendActions {
  const { run, busy } = useChange(PEOPLE_TOPIC);
  const person = { params: { path: { id } } };

  async function unfriend(): Promise<void> {
    const message = 'Neither of you will see what the other shares with friends.';
    if (await confirm({ title: `Unfriend ${name}?`, message, confirmLabel: 'Unfriend', destructive: true })) {
      run(() => api.DELETE('/api/friends/{id}', person), `You and ${name} are no longer friends`);
    }
  }

  async function block(): Promise<void> {
    const message = 'Neither of you will see anything of the other, and any friendship ends. They are not told.';
    if (await confirm({ title: `Block ${name}?`, message, confirmLabel: 'Block', destructive: true })) {
      run(() => api.PUT('/api/blocks/{id}', person), `${name} is blocked`);
    }
  }

  return {
    busy,
    add: () => run(() => api.POST('/api/people/{id}/friend-request', person), `Request sent to ${name}`),
    withdraw: () => run(() => api.DELETE('/api/people/{id}/friend-request', person), 'Request withdrawn'),
    accept: () =>
      run(() => api.POST('/api/people/{id}/friend-request/accept', person), `You and ${name} are now friends`),
    decline: () => run(() => api.POST('/api/people/{id}/friend-request/decline', person), 'Request declined'),
    unblock: () => run(() => api.DELETE('/api/blocks/{id}', person), `${name} is unblocked`),
    unfriendItem: { label: 'Unfriend', icon: UserMinus, onPress: unfriend },
    blockItem: { label: `Block ${name}`, icon: Ban, destructive: true, onPress: block },
  };
}
