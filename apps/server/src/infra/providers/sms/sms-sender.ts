export interface Sms {
  /** In E.164 form. */
  to: string;
  text: string;
}

export interface SmsSender {
  /** Resolves once the provider has accepted the message. A number that it refuses is `invalid_input`. */
  send(sms: Sms): Promise<void>;
}
