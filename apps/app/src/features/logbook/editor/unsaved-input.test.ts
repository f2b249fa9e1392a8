import { aDive } from '@scuba-social/core/logbook/testing';
import { expect, test } from 'vitest';
import { DeviceStore } from '../../../account/device-store.ts';
import { savedValuesSchema } from '../../../account/saved-values.ts';
import { openMemoryDriver } from '../../../platform/sql/testing/memory-driver.ts';
import { toDiveForm } from './dive-form.ts';
import { UnsavedInput } from './unsaved-input.ts';

test('a second window gets what was typed, and never the id under which the first will save a new dive', async () => {
  const store = new DeviceStore(await openMemoryDriver());
  await store.migrate([savedValuesSchema]);
  const base = aDive();
  const typed = { base, units: 'metric', form: { ...toDiveForm(base, 'metric'), notes: 'Two mantas' } };
  for (const diveId of [undefined, base.id]) new UnsavedInput(store, diveId).keep(typed);

  const recovered = await new UnsavedInput(store, undefined).find();

  expect(recovered.form).toEqual(typed.form);
  expect(recovered.base.id).not.toBe(base.id);
  expect(await new UnsavedInput(store, base.id).find()).toEqual(typed);
});
