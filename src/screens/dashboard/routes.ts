import type {VisitFilter} from '../../database/visits/filter';

export type DashboardRoutes = {
  DashboardVisits: {title: string; subtitle: string; filter: VisitFilter};
};
