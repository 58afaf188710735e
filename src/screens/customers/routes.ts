export type CustomerRoutes = {
  CustomerDetail: {customerId: string};
  /** Without `customerId`, it adds a customer to the current company. */
  CustomerForm: {customerId?: string};
  /** Without `siteId`, it adds a site to the customer. */
  SiteForm: {customerId: string; siteId?: string};
};
