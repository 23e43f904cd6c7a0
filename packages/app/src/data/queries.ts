import type { Endpoint } from "@aiwiki/protocol/endpoints";
import {
  type InfiniteData,
  keepPreviousData,
  type QueryFunction,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import type { z } from "zod";
import { readThrough } from "./offline/read-through";
import { queryKeyOf } from "./query-client";

interface ReadOptions {
  enabled?: boolean;
  /** Shows the last input's data until the new one's arrives, as a search does while typing. */
  keepPrevious?: boolean;
  staleTime?: number;
  gcTime?: number;
  /** False for a screen that is covered by another, which then stops refreshing. */
  subscribed?: boolean;
  /** For what changes without a revision. It starts once there is something to show. */
  pollMs?: number;
}

/** For the tree and pages, which are drawn from memory until the wiki's revision changes. */
export const UNTIL_REVISED = { staleTime: Infinity, gcTime: 30 * 60_000 };

/** The key and fetcher of a read, for React Query's own functions. */
export function readOptions<Input extends z.ZodObject, Output extends z.ZodType>(
  endpoint: Endpoint<Input, Output>,
  input: z.input<Input>,
): { queryKey: QueryKey; queryFn: QueryFunction<z.output<Output>> } {
  return {
    queryKey: queryKeyOf(endpoint, input),
    queryFn: ({ signal }) => readThrough(endpoint, input, signal),
  };
}

/** A read. A wiki's reads refresh by themselves whenever its revision changes. */
export function useRead<Input extends z.ZodObject, Output extends z.ZodType>(
  endpoint: Endpoint<Input, Output>,
  input: z.input<Input>,
  { keepPrevious, pollMs, ...options }: ReadOptions = {},
): UseQueryResult<z.output<Output>> {
  return useQuery({
    ...options,
    ...readOptions(endpoint, input),
    refetchInterval: ({ state }) => state.data !== undefined && pollMs,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

type Paged = z.ZodType<{ next_cursor: string | null }>;

/** A read of a list that goes on with `cursor`: `data.pages`, `hasNextPage`, `fetchNextPage`. */
export function usePagedRead<Input extends z.ZodObject, Output extends Paged>(
  endpoint: Endpoint<Input, Output>,
  input: z.input<Input>,
  { keepPrevious, ...options }: ReadOptions = {},
): UseInfiniteQueryResult<InfiniteData<z.output<Output>>> {
  return useInfiniteQuery({
    ...options,
    queryKey: [...queryKeyOf(endpoint, input), "paged"],
    queryFn: ({ pageParam, signal }) =>
      readThrough(endpoint, pageParam ? { ...input, cursor: pageParam } : input, signal),
    initialPageParam: "",
    getNextPageParam: (last) => last.next_cursor,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}
