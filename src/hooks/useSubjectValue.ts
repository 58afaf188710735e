import type {BehaviorSubject} from 'rxjs';
import {useObservable} from './useObservable';

/** Returns the current value of `subject`, from the first render on. */
export function useSubjectValue<Value>(subject: BehaviorSubject<Value>): Value {
  return useObservable(subject) ?? subject.value;
}
