import { createMemoryKeyValueStorage } from '@/test/support/memoryKeyValueStorage';
import { createMemoryPhotoFiles } from '@/test/support/memoryPhotoFiles';
import { createMemoryTokenStore } from '@/test/support/memoryTokenStore';

const READ_METHOD_PATTERN = /^(get|read|list)/;

/** What survives a restart of the app. */
export function createTestDisk() {
  const disk = {
    keyValueStorage: createMemoryKeyValueStorage(),
    photoFiles: createMemoryPhotoFiles(),
    tokenStore: createMemoryTokenStore(),
    /** The write methods that reject, as on a full disk. */
    failingMethods: [] as string[],
    calls: [] as { method: string; parameters: unknown[] }[],
    openHandle,
  };

  /** One process's access. After a kill, none of its calls takes effect or returns. */
  function openHandle() {
    let remainingChangeCount = Infinity;
    let isKilled = false;
    let onKill = () => {};

    async function callMethod(service, method: string, parameters: unknown[]) {
      if (!READ_METHOD_PATTERN.test(method) && remainingChangeCount-- === 0) {
        isKilled = true;
        onKill();
      }
      if (isKilled) return new Promise(() => {});
      if (disk.failingMethods.includes(method)) {
        throw new Error(`${method}: no space left on device`);
      }
      disk.calls.push({ method, parameters });
      return service[method](...parameters);
    }

    function wrapService<Service extends object>(service: Service) {
      return new Proxy(service, {
        get(_service, method: string) {
          return (...parameters) => callMethod(service, method, parameters);
        },
      });
    }

    return {
      services: {
        keyValueStorage: wrapService(disk.keyValueStorage),
        photoFiles: wrapService(disk.photoFiles),
        tokenStore: wrapService(disk.tokenStore),
      },
      kill() {
        isKilled = true;
      },
      /** Resolves when the process attempts a write or deletion beyond the next `changeCount`. */
      killAfterChanges(changeCount: number) {
        remainingChangeCount = changeCount;
        return new Promise<void>((resolve) => (onKill = resolve));
      },
    };
  }

  return disk;
}
