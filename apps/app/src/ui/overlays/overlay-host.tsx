import { type ReactNode, useEffect, useId } from 'react';
import { Button } from '../basics/button.tsx';
import { Text } from '../basics/text.tsx';
import { useOverlays } from './overlay-store.ts';
import { Panel } from './panel.tsx';
import { ToastView } from './toast-view.tsx';

function Question(): ReactNode {
  const question = useOverlays((overlays) => overlays.question);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive, answer } = question;
  const buttons = (
    <>
      <Button label={confirmLabel} variant={destructive ? 'danger' : 'primary'} onPress={() => answer(true)} />
      <Button label={cancelLabel} onPress={() => answer(false)} />
    </>
  );
  return (
    <Panel visible title={title} onClose={() => answer(false)} footer={buttons}>
      {message ? <Text color="muted">{message}</Text> : null}
    </Panel>
  );
}

/**
 * Draws `confirm` and `toast`. The app has one host and each open sheet another, because a sheet covers the app and
 * iOS presents a second modal only from inside the first.
 */
export function OverlayHost(): ReactNode {
  const id = useId();
  const onTop = useOverlays((overlays) => overlays.hosts.at(-1) === id);

  useEffect(() => {
    useOverlays.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => useOverlays.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);

  if (!onTop) return null;
  return (
    <>
      <Question />
      <ToastView />
    </>
  );
}
