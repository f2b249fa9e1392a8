import { defineRoutes } from '../../navigation/index.ts';

declare module '../../navigation/params.ts' {
  interface ScreenParams {
    /** `selected` is the card shown beside the wallet on a desk. */
    Certifications: { selected?: string } | undefined;
    Certification: { id: string };
    CertificationEditor: { id?: string } | undefined;
    CheckIn: { operatorId: string };
  }
}

export const certificationRoutes = defineRoutes({
  load: () => import('./screens.ts'),
  screens: {
    Certifications: { path: 'certifications', parent: 'Profile' },
    Certification: { path: 'certifications/:id', parent: 'Certifications' },
    CertificationEditor: { path: 'certification-editor', parent: 'Certifications' },
    CheckIn: { path: 'business/:operatorId/check-in', parent: 'Business' },
  },
});
