import type { SignatureInput, SigningLink, WaiverForm, WaiverFormInput } from '@scuba-social/core/waivers';

export const WAIVER: WaiverFormInput = {
  title: 'Boat diving waiver',
  text: 'I understand the risks of diving, and will follow the crew’s briefing.',
  questions: ['Have you had trouble with your lungs or heart?', 'Do you take prescription medicine?'],
};

/** An adult who answers no to everything. */
export function signatureOf(form: WaiverForm, values: Partial<SignatureInput> = {}): SignatureInput {
  return {
    formId: form.id,
    birthDate: '1990-05-17',
    answers: form.questions.map(() => false),
    emergencyContact: { name: 'Kim Shore', phone: '+1 305 555 0142' },
    signedName: 'A. Diver',
    guardianRelation: '',
    agrees: true,
    ...values,
  };
}

export const tokenOf = ({ url }: SigningLink): string => new URL(url).searchParams.get('token') ?? '';
