export interface Mail {
  /** One bare address. */
  to: string;
  subject: string;
  text: string;
  html?: string;
  /** Such as `List-Unsubscribe`. */
  headers?: Record<string, string>;
}

export interface Mailer {
  /** Resolves once the provider has accepted the mail. */
  send(mail: Mail): Promise<void>;
}
