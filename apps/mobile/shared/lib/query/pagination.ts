/** The `useInfiniteQuery` options that follow the API's page numbers. */
export const paginationOptions = {
  initialPageParam: 1,
  getNextPageParam: ({ page, hasNextPage }: { page: number; hasNextPage: boolean }) =>
    hasNextPage ? page + 1 : undefined,
};
