import type { SecureStore } from './secureStore';

/**
 * On Android, expo-secure-store ignores a write that never reached the disk, and reads it back from
 * memory until the app ends. But all values share one file, and a removal does report its failure.
 */
export function withCheckedWrites(store: SecureStore): SecureStore {
  async function write(name: string, value: string): Promise<void> {
    const before = await store.read(name);
    const probe = `${name}.probe`;
    await store.write(name, value);
    try {
      await store.write(probe, 'probe');
      await store.remove(probe);
    } catch (error) {
      // Or a retry would find the unsaved key in memory, and lock records with it.
      await (before === null ? store.remove(name) : store.write(name, before));
      throw error;
    }
  }

  return { ...store, write };
}
