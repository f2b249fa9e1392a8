import { idSchema, newId, visibilitySchema } from '@scuba-social/core/common';
import { POSTS_TOPIC, postKindSchema } from '@scuba-social/core/posts';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { invalidateTopics } from '../../../account/index.ts';
import { api } from '../../../api/index.ts';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import { useMe } from '../../../session/index.ts';
import { QueryView, Screen, toast } from '../../../ui/index.ts';
import { useLogEntry } from '../../logbook/index.ts';
import { useSiteIndex } from '../../sites/index.ts';
import { GuardedScreen } from '../guarded-screen.tsx';
import { PostEditor } from './post-editor.tsx';
import { showLatest, usePost } from './queries.ts';

export function NewPostScreen(): ReactNode {
  const params = useParams('NewPost');
  const navigator = useNavigator();
  const queries = useQueryClient();
  const { defaultVisibility } = useMe();
  const [requestId] = useState(newId);
  const sites = useSiteIndex();
  const entry = useLogEntry(params.diveId ?? '');
  if (entry.data === undefined || (!sites.data && sites.fetchStatus === 'fetching')) {
    return (
      <Screen title="New post">
        <QueryView query={entry}>{() => null}</QueryView>
      </Screen>
    );
  }

  const dive = entry.data?.dive;
  const site = sites.data?.find(dive?.siteId ?? idSchema.safeParse(params.siteId).data ?? '');
  const kind = postKindSchema.safeParse(params.kind).data ?? (dive || site ? 'water' : 'social');
  // A new account's default is private, which suits a dive and would make a post pointless.
  const usual = defaultVisibility === 'private' ? 'friends' : defaultVisibility;
  return (
    <PostEditor
      title={kind === 'story' ? 'New story' : 'New post'}
      action="Post"
      initial={{
        kind,
        text: '',
        photoIds: [],
        // A site of the diver's own, which alone has a status, is not for others to see.
        siteId: site && site.status === undefined ? site.id : null,
        diveId: dive?.id ?? null,
        visibility: visibilitySchema.safeParse(params.visibility).data ?? usual,
      }}
      send={(body) => api.POST('/api/posts', { body: { ...body, requestId } })}
      onSent={() => {
        void showLatest(queries);
        toast('Posted');
        navigator.goBack();
      }}
    />
  );
}

export function EditPostScreen(): ReactNode {
  const { id } = useParams('EditPost');
  const navigator = useNavigator();
  const queries = useQueryClient();
  return (
    <GuardedScreen query={usePost(id)} noun="Post">
      {({ kind, text, photoIds, siteId, diveId, visibility }) => (
        <PostEditor
          title={kind === 'story' ? 'Edit story' : 'Edit post'}
          action="Save changes"
          initial={{ kind, text, photoIds, siteId, diveId, visibility }}
          send={(body) => api.PUT('/api/posts/{id}', { params: { path: { id } }, body })}
          onSent={() => {
            invalidateTopics(queries, 'live', [POSTS_TOPIC]);
            navigator.goBack();
          }}
        />
      )}
    </GuardedScreen>
  );
}
