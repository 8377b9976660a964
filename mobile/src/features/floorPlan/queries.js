import { useQuery } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { keptOrFetched } from '../../shared/files/keptFiles';
import { fetchPlan } from './requests';

// By the first byte. The only other type that the server takes is SVG.
const TYPES = { 0x89: 'png', 0xff: 'jpeg', 0x52: 'webp' };

/** The plan as a data URI, kept sealed. Its address ends in a hash of the image, which names it. */
export function usePlanImage(planImageUrl) {
  return useQuery({
    queryKey: ['plan', planImageUrl],
    async queryFn({ signal }) {
      const name = `${planImageUrl.split('=').at(-1)}.plan`;
      const bytes = await keptOrFetched(name, () => fetchPlan(planImageUrl, signal));
      return `data:image/${TYPES[bytes[0]] ?? 'svg+xml'};base64,${fromByteArray(bytes)}`;
    },
    staleTime: Infinity,
    gcTime: 0,
    meta: { persist: false },
  });
}
