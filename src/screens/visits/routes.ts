export type VisitTab = 'answers' | 'photos' | 'files' | 'history';

export type VisitRoutes = {
  VisitDetail: {visitId: string; tab?: VisitTab};
};
