import type {Fix} from '@/models/Fix';

import type {Stop} from './Stop';

export interface LocationSource {
  /**
   * Gives about one fix a second. The first may be old. The core holds one
   * watch at a time, and replaces it after a fault.
   */
  watch(onFix: (fix: Fix) => void, onFault: () => void): Stop;
}
