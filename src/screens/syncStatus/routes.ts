export type SyncStatusRoutes = {
  SyncStatus: undefined;
};
