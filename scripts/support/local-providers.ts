/** Named, so that development and the demo never send or charge anything real, and still work when others can reach them. */
export const LOCAL_PROVIDERS = { MAIL_PROVIDER: 'local', SMS_PROVIDER: 'local', PAYMENT_PROVIDER: 'local' };
