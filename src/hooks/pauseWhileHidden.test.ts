import {BehaviorSubject, defer, filter, Subject} from 'rxjs';
import {pauseWhileHidden} from './pauseWhileHidden';

function subscribeFromScreen() {
  const storedValue = new BehaviorSubject('first');
  const commits = new Subject();
  const events = new Subject();
  const observeQuery = jest.fn(() => storedValue);
  const results = [];
  pauseWhileHidden(defer(observeQuery), commits, {
    addListener(type, listener) {
      const subscription = events
        .pipe(filter(event => event === type))
        .subscribe(listener);
      return () => subscription.unsubscribe();
    },
  }).subscribe(result => results.push(result));

  function commitValue(value) {
    commits.next(undefined);
    storedValue.next(value);
  }

  return {commitValue, events, observeQuery, results};
}

it('emits nothing while the screen is hidden', () => {
  const {commitValue, events, results} = subscribeFromScreen();

  events.next('blur');
  commitValue('second');

  expect(results).toEqual(['first']);
});

it('catches up on focus, and then follows each commit', () => {
  const {commitValue, events, results} = subscribeFromScreen();
  events.next('blur');
  commitValue('second');

  events.next('focus');
  commitValue('third');

  expect(results).toEqual(['first', 'second', 'third']);
});

it('does not emit an unchanged result on focus', () => {
  const {commitValue, events, results} = subscribeFromScreen();
  events.next('blur');
  commitValue('first');

  events.next('focus');

  expect(results).toEqual(['first']);
});

it('keeps its subscription when the hidden screen missed no commit', () => {
  const {commitValue, events, observeQuery, results} = subscribeFromScreen();
  events.next('blur');

  events.next('focus');
  commitValue('second');

  expect(observeQuery).toHaveBeenCalledTimes(1);
  expect(results).toEqual(['first', 'second']);
});
