import type { Tx } from './database/index.ts';
import type { NotificationEvents } from './notification-events.ts';

/** Each event's payload by its name. The feature that emits an event adds it here by declaration merging. */
export interface DomainEvents extends NotificationEvents {}

export type EventName = keyof DomainEvents;

/** A listener runs in the emitter's transaction, so both commit or neither does. Slow work belongs in a job. */
export type Listeners = { [Name in EventName]?: (tx: Tx, event: DomainEvents[Name]) => Promise<void> };

export class EventBus {
  readonly #listeners: Listeners[] = [];

  subscribe(listeners: Listeners): void {
    this.#listeners.push(listeners);
  }

  async emit<Name extends EventName>(tx: Tx, name: Name, event: DomainEvents[Name]): Promise<void> {
    for (const listeners of this.#listeners) await listeners[name]?.(tx, event);
  }
}
