import { type CardFace, cardTitle, VERIFY_STATUS_LABELS } from '../certifications/index.ts';
import type { Attachment } from '../messages/index.ts';
import { JOB_TYPES } from './job.ts';
import { listLanguages } from './languages.ts';
import type { JobProfile } from './profile.ts';

export interface DiveTotals {
  diveCount: number;
  divesBeforeLog: number;
  bottomTimeMin: number;
}

export interface Seeker {
  displayName: string;
  region: string;
  profile: JobProfile;
  cards: readonly CardFace[];
  totals: DiveTotals;
}

type Rows = Attachment['sections'][number]['rows'];

/** The record is read in any country, so a month is spelled out. */
const formatDay = (day: string): string =>
  new Intl.DateTimeFormat('en-GB', { day: 'numeric', month: 'long', year: 'numeric', timeZone: 'UTC' }).format(
    new Date(day),
  );

const filled = (values: Record<string, string | null>): Rows =>
  Object.entries(values).flatMap(([label, value]) => (value ? { label, value } : []));

function totalRows({ diveCount, divesBeforeLog, bottomTimeMin }: DiveTotals): Rows {
  return filled({
    'Dives logged': diveCount.toLocaleString('en'),
    'Dives before this log': divesBeforeLog > 0 ? divesBeforeLog.toLocaleString('en') : null,
    'Bottom time logged': `${Math.floor(bottomTimeMin / 60).toLocaleString('en')} h ${bottomTimeMin % 60} min`,
  });
}

/** All that an application tells an employer, apart from its message. No card's code or photo is in it. */
export function profileAttachment({ displayName, region, profile, cards, totals }: Seeker): Attachment {
  const sections: Record<string, Rows> = {
    About: filled({ Summary: profile.summary, 'Based in': region, Languages: listLanguages(profile.languages) }),
    Availability: filled({
      From: profile.availableFrom && formatDay(profile.availableFrom),
      'Looking for': profile.availableFor.map((type) => JOB_TYPES[type]).join(', '),
    }),
    Certifications: cards.map((card) => ({
      label: `${VERIFY_STATUS_LABELS[card.verifyStatus]} · issued ${formatDay(card.issuedOn)} to ${card.holderName}`,
      value: `${cardTitle(card)}, no. ${card.number}`,
    })),
    Experience: profile.experience.map(({ role, employer, fromYear, toYear }) => ({
      label: fromYear === toYear ? String(fromYear) : `${fromYear} to ${toYear ?? 'now'}`,
      value: employer ? `${role}, ${employer}` : role,
    })),
    'Dive log': profile.showDiveTotals ? totalRows(totals) : [],
  };
  return {
    title: `${displayName}’s job profile`,
    sections: Object.entries(sections).flatMap(([heading, rows]) => (rows.length > 0 ? { heading, rows } : [])),
  };
}
