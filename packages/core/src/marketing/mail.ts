import * as z from 'zod';
import { idSchema } from '../common/index.ts';
import { type PublicOperator, shopPlace } from '../operators/index.ts';
import type { CampaignInput } from './campaign.ts';

/** A shop that a diver has booked with, and whether it may write to them. */
export const shopNewsSchema = z.object({ operatorId: idSchema, name: z.string(), optedIn: z.boolean() });
export type ShopNews = z.infer<typeof shopNewsSchema>;

/** What is previewed and what is sent. It is plain text, so nothing that a shop types can become markup. */
export function composeCampaignMail(
  shop: Pick<PublicOperator, 'name' | 'location' | 'country'>,
  { subject, body }: Pick<CampaignInput, 'subject' | 'body'>,
  links: { book: string; unsubscribe: string },
): { subject: string; text: string } {
  return {
    subject: `${shop.name}: ${subject}`,
    text: [
      body,
      `See dates and book: ${links.book}`,
      `-- \nThis is an advertisement from ${shop.name}, ${shopPlace(shop)}. You asked for their news on Scuba Diving Social.`,
      `Unsubscribe: ${links.unsubscribe}`,
    ].join('\n\n'),
  };
}
