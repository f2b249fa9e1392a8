/** `unsupported` is a browser, or a build without an Expo project. After `denied`, only the system's settings help. */
export type PushPermission = 'unsupported' | 'askable' | 'granted' | 'denied';

export interface Push {
  /** Never asks. */
  permission(): Promise<PushPermission>;
  /** Shows the system's question, so call it from a press. */
  ask(): Promise<PushPermission>;
  /** Null without permission. It needs a connection. */
  findToken(): Promise<string | null>;
  /** Gives the data of each push that is tapped, also of one that started the app. Returns the way to stop. */
  onOpened(listener: (data: unknown) => void): () => void;
  setBadge(count: number): Promise<void>;
}
