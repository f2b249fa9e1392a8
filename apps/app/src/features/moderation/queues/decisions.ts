import { CONTENT_NOUNS, type ModerationCase } from '@scuba-social/core/moderation';
import type { Person } from '@scuba-social/core/people';
import { api } from '../../../api/index.ts';
import type { DecisionProps } from '../decision-sheet.tsx';

export const hiding = ({ id, type }: ModerationCase): DecisionProps => ({
  title: `Hide this ${CONTENT_NOUNS[type]}?`,
  effect: 'Others stop seeing it at once. You can restore it under Hidden.',
  confirmLabel: `Hide ${CONTENT_NOUNS[type]}`,
  destructive: true,
  done: 'Hidden',
  send: (body) => api.POST('/api/moderation/cases/{id}/hide', { params: { path: { id } }, body }),
});

export const restoring = ({ id, type }: ModerationCase): DecisionProps => ({
  title: `Restore this ${CONTENT_NOUNS[type]}?`,
  effect: 'Its audience sees it again.',
  confirmLabel: `Restore ${CONTENT_NOUNS[type]}`,
  done: 'Restored',
  send: (body) => api.POST('/api/moderation/cases/{id}/restore', { params: { path: { id } }, body }),
});

export const suspending = ({ id, displayName }: Person): DecisionProps => ({
  title: `Suspend ${displayName}?`,
  effect:
    'Their profile, all that they wrote and any shop that they own go out of sight, and they can reach nobody. They keep their logbook.',
  confirmLabel: 'Suspend account',
  destructive: true,
  done: 'Suspended',
  send: (body) => api.POST('/api/moderation/users/{id}/suspend', { params: { path: { id } }, body }),
});

export const reinstating = ({ id, displayName }: Person): DecisionProps => ({
  title: `Reinstate ${displayName}?`,
  effect: 'Their profile, friendships and content come back, except for what was hidden.',
  confirmLabel: 'Reinstate account',
  done: 'Reinstated',
  send: (body) => api.POST('/api/moderation/users/{id}/reinstate', { params: { path: { id } }, body }),
});
