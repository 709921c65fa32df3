import '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Excludes the query from the persisted cache. */
      isTransient?: boolean;
      /** No server event changes the data, so a new event stream does not refetch it. */
      ignoresEvents?: boolean;
    };
  }
}
