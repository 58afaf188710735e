export type CustomerImportRoutes = {
  ImportCustomers: undefined;
};
