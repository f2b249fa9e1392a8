import type { PageName } from '@scuba-social/core/pages';

export const STANDARD_PAGES: Record<PageName, string> = {
  terms: `These terms are between you and whoever runs this server. By creating an account you accept them and the community rules.

# Diving is your responsibility
Sites, conditions and reports come from other divers and may be wrong or out of date. Nothing here is dive planning, training or medical advice. Dive within your training, and follow your computer and your guide.

# Your content
What you write and photograph stays yours. You let us store it and show it to the audience that you choose, until you delete it. A site or a correction that a moderator approves becomes part of the shared directory.

# Bookings
A booking is an agreement between you and the shop. Its price and cancellation policy are shown before you pay.

# Moderation
Objectionable content and abusive behaviour are not tolerated. A moderator may hide what breaks the community rules or suspend an account, and tells you why. If you are suspended, you keep your logbook and can still download your data.

# Leaving
You can download your data and delete your account at any time, in Settings.`,

  rules: `Divers look out for each other here as they do in the water.

# Be a good buddy
- No harassment, threats or hate.
- No sexual content, and no gore.
- Do not pose as someone else, or share their private details or their photos without asking.

# Keep people safe
- Report only what you saw, and never invent a danger.
- Do not urge anyone to dive beyond their training.
- Add only certifications that are yours.

# Look after the sea
- Do not promote touching, feeding or harassing marine life, or illegal fishing or salvage.

# Be honest
- No spam, scams, or paid or fake reviews.

# If something is wrong
Choose Flag in its menu. A moderator looks at it, and its author is not told who flagged it. You can also block anyone from their profile.`,

  privacy: `# What this server keeps
Your e-mail address or phone number, your profile, and what you add: dives, photos, posts, messages, reports, reviews, certifications and bookings. Photos are stored without their location or other metadata. Crash reports and the names of the screens opened are stored without your account.

# Who sees it
- Your dives are private until you choose another audience.
- Your home town is used to suggest buddies. Others see a rough distance, never a position.
- A shop sees the bookings that you make with it, and everyone who works there can read your messages to it.
- A moderator sees something private only if a person who could see it flags it, or you ask for it to be checked.
- Whoever runs this server can reach its database. Messages are not end-to-end encrypted.

# Other services
Where they are set up, providers of payments, e-mail, text messages, push notifications, file storage and maps receive what they need to do that job. Card numbers never reach this server.

# Your choices
In Settings you can download all your data or delete your account. Deleting erases your content and photos. Records of bookings and payments, and signed waivers, stay with the shop. Copies in backups last until those backups are deleted.`,

  contact: `Whoever runs this server has not added their contact details yet.

# About something you saw
Choose Flag in its menu to reach the moderators.

# About a booking
Choose Message operator on the booking to reach the shop.

# In an emergency
Call the local emergency services. Nobody watches this app for emergencies.`,
};
