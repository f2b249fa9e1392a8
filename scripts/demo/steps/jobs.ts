import { type EmployerStatus, type JobInput, type JobProfile, jobInputSchema } from '@scuba-social/core/jobs';
import { dayIn, shiftDay } from '@scuba-social/core/offerings';
import { dataOf } from '../api.ts';
import type { CastName } from '../cast.ts';
import type { World } from '../world.ts';

interface DemoJob {
  owner: CastName;
  daysAgo: number;
  /** Its first and last day, counted from today. */
  days?: [number, number];
  terms: Partial<JobInput>;
  applicants?: [name: CastName, text: string, status?: EmployerStatus][];
}

const PROFILES: Partial<Record<CastName, Pick<JobProfile, 'summary' | 'languages' | 'experience'>>> = {
  marina: {
    summary: 'Rescue diver and photographer, ready to turn weekends underwater into a season as a divemaster trainee.',
    languages: ['pt', 'en', 'es'],
    experience: [{ role: 'Volunteer surveyor', employer: 'Demo Reef Watch', fromYear: 2022, toYear: null }],
  },
  nami: {
    summary: 'Macro guide with four seasons on day boats. Patient with new divers and with photographers.',
    languages: ['ja', 'en'],
    experience: [{ role: 'Dive guide', employer: 'Sea Slug Safaris', fromYear: 2022, toYear: 2025 }],
  },
  tarek: {
    summary: 'Instructor and gas blender. I have run a centre’s training for eight years, and service regulators.',
    languages: ['ar', 'en', 'de'],
    experience: [{ role: 'Head of training', employer: 'Trevally Technical', fromYear: 2017, toYear: null }],
  },
};

// biome-ignore format: a job's terms read best on a few lines
const JOBS: DemoJob[] = [
  {
    owner: 'wayan', daysAgo: 19,
    terms: {
      title: 'Equipment technician', category: 'technician', type: 'part_time', payMinMinor: 40_000_000, payPeriod: 'day', languages: ['id'],
      description: 'Keep forty rental sets and two compressors in order, three days a week. We pay for the makers’ service courses.',
    },
  },
  {
    owner: 'olivia', daysAgo: 12, days: [45, 135],
    terms: {
      title: 'Divemaster internship', category: 'internship', type: 'contract', payNote: 'Course fees and all dives covered', housing: 'provided', minCertLevel: 3, languages: ['en'],
      description: 'Twelve weeks beside our instructors, from filling tanks to leading dives. You leave as a divemaster with about a hundred more dives.',
    },
    applicants: [['marina', 'I have dived with you every spring, and would love to learn the other side of the counter.', 'shortlisted']],
  },
  {
    owner: 'wayan', daysAgo: 8,
    terms: {
      title: 'Instructor, English and German', category: 'instructor', type: 'full_time', payMinMinor: 1_400_000_000, payNote: 'Plus commission on courses, and your work permit', housing: 'help', minCertLevel: 5, languages: ['en', 'de'],
      description: 'Teach groups of at most four, from first breaths to rescue, five days a week. You should be at ease in current.',
    },
    applicants: [['tarek', 'After eight years in the Red Sea I am ready for mantas.', 'interview']],
  },
  {
    owner: 'olivia', daysAgo: 4, days: [60, 240],
    terms: {
      title: 'Dive guide for the season', category: 'guide', type: 'seasonal', payMinMinor: 120_000, payMaxMinor: 145_000, payNote: 'Plus tips and lunch', housing: 'provided', minCertLevel: 4, languages: ['en', 'pt'],
      description: 'Lead two boat dives a day among the groupers of the reserve, brief guests and help with fills.\n\nYou get a room above the shop, two days off a week, and the use of our gear.',
    },
    applicants: [
      ['nami', 'I have guided for four seasons, and am learning Portuguese.', 'interview'],
      ['tarek', 'I can guide, teach and look after your compressor.'],
      ['bruno', 'I am not a divemaster yet, but will be by the time the season starts.'],
    ],
  },
  {
    owner: 'wayan', daysAgo: 1, days: [30, 120],
    terms: {
      title: 'Underwater photographer', category: 'media', type: 'contract', location: 'Nusa Penida, Bali', payMaxMinor: 120_000_000, payPeriod: 'day', minCertLevel: 2, languages: ['en'],
      description: 'Photograph our guests and the mantas for one season, and add each animal’s belly to our catalogue. Bring your own camera.',
    },
  },
];

async function postJob(
  { people, clock }: World,
  { owner, daysAgo, days, terms, applicants = [] }: DemoJob,
): Promise<void> {
  const { api } = people[owner];
  const operatorId = (await dataOf(api.GET('/api/me'))).operatorId ?? '';
  const params = { path: { operatorId } };
  const { location, country } = await dataOf(api.GET('/api/operators/{operatorId}', { params }));
  const [startsOn, endsOn] = days?.map((offset) => shiftDay(dayIn(clock.now(), 'UTC'), offset)) ?? [];

  clock.advance({ days: -daysAgo });
  const body = jobInputSchema.parse({ location, country, startsOn, endsOn, ...terms });
  const job = await dataOf(api.POST('/api/operators/{operatorId}/jobs', { params, body }));
  clock.advance({ days: 1 });
  for (const [name, text, status] of applicants) {
    const seeker = people[name].api;
    const { digest } = await dataOf(seeker.GET('/api/me/job-profile/preview'));
    const { id } = await dataOf(
      seeker.POST('/api/jobs/{id}/applications', { params: { path: job }, body: { text, digest } }),
    );
    if (status)
      await api.PUT('/api/operators/{operatorId}/applicants/{id}/status', {
        params: { path: { operatorId, id } },
        body: { status },
      });
  }
  clock.advance({ days: daysAgo - 1 });
}

export async function seedJobs(world: World): Promise<void> {
  for (const [name, profile] of Object.entries(PROFILES)) {
    await world.people[name as CastName].api.PUT('/api/me/job-profile', {
      body: {
        ...profile,
        availableFrom: null,
        availableFor: ['seasonal', 'contract'],
        showDiveTotals: name === 'marina',
      },
    });
  }
  await world.people.marina.api.POST('/api/me/job-searches', { body: { category: 'media' } });
  for (const job of JOBS) await postJob(world, job);
}
