// Drops a test run's template, whose name is the argument, and every database named after it.
import { dropDatabase, listDatabases } from './testDatabases.ts';

const template = process.argv[2];
if (!template?.startsWith('self_care_test_')) throw new Error('Name a test run’s template.');

// Each drop first has PostgreSQL flush every other database to disk, so they all go at once.
await Promise.all((await listDatabases(template)).map(dropDatabase));
