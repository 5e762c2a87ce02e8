import type { ApiClient } from '@/services/api/apiClient';
import type { StoreContext } from '@/store/dependencies';
import type { Replica } from '@/store/replica/replica';

/** Bound to one account and epoch. `signal` aborts at sign-out, which drops every late response. */
export type SyncContext = StoreContext & { replica: Replica; api: ApiClient; signal: AbortSignal };
