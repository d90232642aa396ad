import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { showFailure } from '../feedback/feedback';
import { useAction } from '../feedback/useAction';

/** A react-hook-form whose values are checked and converted by a zod schema made of `rules`. */
export const useRuledForm = (schema, defaultValues) =>
  useForm({ resolver: zodResolver(schema), defaultValues });

/** `{ run, busy }`: validates, then calls `save(values)` once. A refusal lands under its field. */
export const useSubmit = (form, save) =>
  useAction(
    () => form.handleSubmit((values) => save(values))(),
    (error) => showFailure(error, form),
  );
