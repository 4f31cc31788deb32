// Vitest's files share a process, and it undoes a test's stubs only as the next test starts.
// A file would otherwise load in the time zone that the last file's last test chose.
import { vi } from 'vitest';

vi.unstubAllEnvs();
vi.restoreAllMocks();
