import type { CardInput, Certification } from '@scuba-social/core/certifications';
import { newId } from '@scuba-social/core/common';
import type { TestClient } from '../../../testing/index.ts';

export function cardInput(values: Partial<CardInput> = {}): CardInput {
  return {
    agency: 'PADI',
    level: 'Open Water',
    holderName: 'Ana Maria Reyes',
    number: '1904EX5512',
    issuedOn: '2019-04-12',
    photoId: null,
    ...values,
  };
}

export function addCard(holder: TestClient, values: Partial<CardInput> = {}): Promise<Certification> {
  return holder.put(`/api/certifications/${newId()}`, cardInput(values));
}
