import { create } from 'zustand';

export interface ConfirmOptions {
  title: string;
  message?: string;
  /** Names the act: "Delete dive", never "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface ToastOptions {
  tone?: 'neutral' | 'danger';
  action?: { label: string; onPress: () => void };
}

interface Overlays {
  question: (ConfirmOptions & { answer: (confirmed: boolean) => void }) | null;
  toast: (ToastOptions & { message: string }) | null;
  /** The mounted hosts, oldest first. Only the last one draws. */
  hosts: string[];
}

export const useOverlays = create<Overlays>(() => ({ question: null, toast: null, hosts: [] }));

/** Asks in a dialog. Closing it any other way than by confirming answers `false`. */
export function confirm(options: ConfirmOptions): Promise<boolean> {
  useOverlays.getState().question?.answer(false);
  return new Promise((resolve) => {
    function answer(confirmed: boolean): void {
      useOverlays.setState({ question: null });
      resolve(confirmed);
    }
    useOverlays.setState({ question: { ...options, answer } });
  });
}

/** The question before unsaved input is lost. */
export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: 'Discard your changes?',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });
}

/** Says briefly what happened, in place of any earlier toast. */
export function toast(message: string, options: ToastOptions = {}): void {
  useOverlays.setState({ toast: { ...options, message } });
}

export function dismissToast(): void {
  useOverlays.setState({ toast: null });
}
