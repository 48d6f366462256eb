import { router, useLocalSearchParams } from 'expo-router';
import * as v from 'valibot';

import { PipeTypeSchema, type PipeType } from '@/core/model/pipe';
import { PRICE_FIELDS, type PriceField } from '@/core/pricing/prices';
import { projectPath } from '@/features/shell/paths';

const PriceLinkSchema = v.object({ ...PipeTypeSchema.entries, field: v.optional(v.picklist(PRICE_FIELDS)) });

/** Opens Prices at one material and size, with the cursor in `field` where one is named. */
export function openPrice(projectId: string, { material, size }: PipeType, field?: PriceField): void {
  router.push({ pathname: projectPath(projectId, 'prices'), params: { material, size, ...(field && { field }) } });
}

export function usePriceLink(): v.InferOutput<typeof PriceLinkSchema> | null {
  const parsed = v.safeParse(PriceLinkSchema, useLocalSearchParams());
  return parsed.success ? parsed.output : null;
}
