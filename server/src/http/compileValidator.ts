import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';
import { Refusal } from './refusal.ts';

/** Zod asks for this wording only where a schema has none of its own. */
function nameTheField(issue: z.core.$ZodRawIssue): string {
  const field = issue.path?.join('.') || 'body';
  if (issue.code === 'too_big') {
    return `The request’s “${field}” is over its limit of ${issue.maximum.toLocaleString('en')}.`;
  }
  return `The request’s “${field}” is missing or not valid.`;
}

export const compileValidator: FastifySchemaCompiler<z.ZodType> = ({ schema }) => {
  return (input: unknown) => {
    const parsed = schema.safeParse(input, { error: nameTheField });
    const issue = parsed.error?.issues[0];
    return issue ? { error: new Refusal('invalidRequest', issue.message) } : { value: parsed.data };
  };
};
