import { join } from 'node:path';
import { type ContentModule, contentModule } from '@self-care/domain/content/moduleSchema';
import type { z } from 'zod';
import { type Fault, parseYaml, type Yaml } from './parseYaml.ts';

export type IdUse = { label: string; line: number };
type Reading = { module: ContentModule; ids: IdUse[] } | { module: null; faults: Fault[] };

/** Rewords an editor's commonest slips. Zod's own wording serves for the rest. */
function plainWording(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.input === undefined || issue.input === null) return 'This is missing';
  if (issue.code === 'invalid_type' && issue.expected === 'string') {
    return 'This must be text. Put "double quotes" around a number, True, False or text with a colon';
  }
  return undefined;
}

function faultOf(issue: z.core.$ZodIssue, { lineOf }: Yaml): Fault {
  const unknownKey = issue.code === 'unrecognized_keys' ? issue.keys.slice(0, 1) : [];
  const path = [...issue.path, ...unknownKey];
  const field = path.findLast((key) => typeof key === 'string') ?? 'module';
  return { line: lineOf(path), cause: `${field}: ${issue.message}.` };
}

function idsOf({ id, lessons }: ContentModule, { lineOf }: Yaml): IdUse[] {
  const lessonIds = lessons.map((lesson, index) => ({
    label: `lesson id ${lesson.id}`,
    line: lineOf(['lessons', index, 'id']),
  }));
  return [{ label: `module id ${id}`, line: lineOf(['id']) }, ...lessonIds];
}

/** `name` is the file's path inside the library's folder. */
export function parseModule(name: string, bytes: Buffer): Reading {
  const yaml = parseYaml(bytes);
  if ('cause' in yaml) return { module: null, faults: [yaml] };

  const { data: module, error } = contentModule.safeParse(yaml.value, { error: plainWording });
  if (error) return { module: null, faults: error.issues.map((issue) => faultOf(issue, yaml)) };

  const rightName = join(module.framework.toLowerCase(), `${module.id}.yaml`);
  if (name === rightName) return { module, ids: idsOf(module, yaml) };

  const cause = `A module with this framework and id belongs in ${rightName}.`;
  return { module: null, faults: [{ line: yaml.lineOf(['id']), cause }] };
}
