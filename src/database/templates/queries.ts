import {map} from 'rxjs';
import type {Observable} from 'rxjs';
import type {Template} from '../../types';
import type {LocalDatabase} from '../LocalDatabase';
import {observeSetting} from '../settings';

export function observeTemplates(
  database: LocalDatabase,
): Observable<Template[]> {
  return observeSetting(database, 'templates').pipe(
    map(templates => templates ?? []),
  );
}
