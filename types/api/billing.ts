import { z } from 'zod';

export const purchaseRequestSchema = z.object({ receipt: z.string().min(1).max(100_000) });
