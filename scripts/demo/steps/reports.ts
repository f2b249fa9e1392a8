import type { ReportInput } from '@scuba-social/core/reports';
import { starterSiteId } from '@scuba-social/core/starter-sites';
import type { CastName } from '../cast.ts';
import { uploadPhoto } from '../photos.ts';
import { drawPicture, type Subject } from '../pictures/index.ts';
import type { World } from '../world.ts';

interface DemoReport extends Pick<ReportInput, 'type' | 'text'>, Partial<Omit<ReportInput, 'type' | 'text'>> {
  by: CastName;
  hoursAgo: number;
  site?: string;
  photo?: Subject;
  verifiers?: CastName[];
  comments?: [CastName, string][];
  resolved?: true;
}

/** Oldest first. */
const REPORTS: DemoReport[] = [
  {
    by: 'sam',
    hoursAgo: 190,
    type: 'safety',
    severity: 'warning',
    lat: 38.425,
    lng: -9.16,
    text: 'Loose pot line drifting at about 8 m. Carry a cutter.',
    comments: [['olivia', 'We lifted it this morning.']],
    resolved: true,
  },
  {
    by: 'tarek',
    hoursAgo: 120,
    site: 'thistlegorm',
    type: 'equipment',
    severity: 'warning',
    text: 'The stern mooring line is chafed half through. Tie in amidships until it is replaced.',
    verifiers: ['bruno'],
  },
  {
    by: 'tess',
    hoursAgo: 70,
    site: 'garajau',
    type: 'conditions',
    text: 'Flat calm. A 7 mm suit was just right.',
    waterTempC: 20,
    visibilityM: 25,
    current: 'none',
    verifiers: ['olivia', 'sam', 'finn'],
  },
  {
    by: 'marina',
    hoursAgo: 50,
    site: 'manta-point-nusa',
    type: 'marine_life',
    text: 'Seven reef mantas at the cleaning station, one of them all black.',
    photo: 'manta',
    verifiers: ['wayan', 'tess', 'remy', 'nami'],
    comments: [
      ['finn', 'How deep were they? I am only certified to 18 m.'],
      ['marina', 'Never below 12 m. You would love it.'],
    ],
  },
  {
    by: 'wayan',
    hoursAgo: 26,
    site: 'crystal-bay',
    type: 'conditions',
    text: 'Sharp thermocline at 22 m.',
    waterTempC: 23,
    visibilityM: 30,
    current: 'moderate',
  },
  {
    by: 'olivia',
    hoursAgo: 9,
    type: 'marine_life',
    lat: 38.41,
    lng: -9.08,
    text: 'A bait ball of sardines on the way out, with dolphins working it.',
    photo: 'school',
    verifiers: ['sam'],
  },
  {
    by: 'wayan',
    hoursAgo: 2,
    site: 'manta-point-nusa',
    type: 'safety',
    severity: 'danger',
    text: 'Made up for the demo: a big swell is throwing divers towards the cliff. Boats are turning back.',
    verifiers: ['remy', 'tess'],
    comments: [['remy', 'We called our dive after five minutes.']],
  },
];

export async function seedReports({ people, random, clock }: World): Promise<void> {
  const now = clock.now().getTime();
  for (const { by, hoursAgo, site, photo, verifiers = [], comments = [], resolved, ...input } of REPORTS) {
    clock.set(new Date(now - hoursAgo * 3_600_000));
    const photoIds = photo ? [await uploadPhoto(people[by], await drawPicture(random, { subject: photo }))] : [];
    const { data: report } = await people[by].api.POST('/api/reports', {
      body: { severity: 'info', siteId: site ? starterSiteId(site) : null, photoIds, ...input },
    });
    if (!report) throw new Error('The report was not filed.');
    const params = { path: { id: report.id } };
    for (const name of verifiers) await people[name].api.PUT('/api/reports/{id}/verification', { params });
    for (const [name, text] of comments) {
      clock.advance({ minutes: 25 });
      await people[name].api.POST('/api/comments/{parentType}/{parentId}', {
        params: { path: { parentType: 'report', parentId: report.id } },
        body: { text },
      });
    }
    if (resolved) await people[by].api.PUT('/api/reports/{id}/resolved', { params, body: { resolved } });
  }
}
