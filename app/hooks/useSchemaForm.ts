import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import {
  type DefaultValues,
  type FieldValues,
  type Resolver,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod/v3';

/** A form that `schema` validates. Its submit handler receives the schema's output. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, z.ZodTypeDef, Input>,
  defaultValues: DefaultValues<Input>,
): UseFormReturn<Input, unknown, Output> {
  const resolver = standardSchemaResolver(schema) as Resolver<Input, unknown, Output>;
  return useForm({ resolver, defaultValues });
}
