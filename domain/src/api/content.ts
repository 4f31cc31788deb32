import { z } from 'zod';
import { contentId, contentModule } from '../content/moduleSchema.ts';

/** A hash of the content. Unlike an editor's `version`, it changes with every edit. */
const revision = z.hex().max(64);

const lessonSummary = z.object({ id: contentId, title: z.string(), minutes: z.int() });

/** A module on the phone is out of date when its `revision` is not the one here. */
const moduleSummary = z.object({
  ...contentModule.shape,
  revision,
  lessons: z.array(lessonSummary),
});

/** GET /content/catalogue, for any signed-in member. Send the revision that the phone holds. */
export const catalogueQuery = z.object({ revision: revision.optional() });

/** `modules` is the whole library, in order of id. What it leaves out has been withdrawn. */
export const catalogueResponse = z.discriminatedUnion('status', [
  z.object({ status: z.literal('ok'), revision, modules: z.array(moduleSummary) }),
  z.object({ status: z.literal('unchanged') }),
]);

/** GET /content/modules/:id. It refuses with `subscriptionNeeded`, or `notFound` once withdrawn. */
export const publishedModule = z.object({ ...contentModule.shape, revision });

export type ModuleSummary = z.infer<typeof moduleSummary>;
export type CatalogueResponse = z.infer<typeof catalogueResponse>;
export type PublishedModule = z.infer<typeof publishedModule>;
