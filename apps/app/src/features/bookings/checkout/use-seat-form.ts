import { zodResolver } from '@hookform/resolvers/zod';
import { type Joiner, joinerSchema } from '@scuba-social/core/bookings';
import { type Resolver, type UseFormReturn, useForm } from 'react-hook-form';

interface SeatForm {
  form: UseFormReturn<Joiner>;
  /** Props for `SeatFields`. */
  fields: { value: Joiner; onChange: (value: Joiner) => void; nameError: string | undefined };
}

/** A form about one seat. */
export function useSeatForm(defaultValues: Joiner): SeatForm {
  const form = useForm<Joiner>({ resolver: zodResolver(joinerSchema) as Resolver<Joiner>, defaultValues });
  const onChange = (value: Joiner): void => form.reset(value, { keepDefaultValues: true });
  return { form, fields: { value: form.watch(), onChange, nameError: form.formState.errors.name?.message } };
}
