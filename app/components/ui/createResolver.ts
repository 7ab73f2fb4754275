import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { FieldValues, Resolver } from 'react-hook-form';
import type { z } from 'zod/v3';

/** Validates a form with `schema`. The form's submit handler receives the schema's output. */
export function createResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, z.ZodTypeDef, Input>,
): Resolver<Input, unknown, Output> {
  return standardSchemaResolver(schema) as Resolver<Input, unknown, Output>;
}
