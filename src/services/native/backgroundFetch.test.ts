import {nativeBackgroundFetch, registerHeadlessTask} from './backgroundFetch';

jest.mock('@react-native-community/netinfo', () => ({refresh: jest.fn()}));
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const Scheduler = jest.requireMock('react-native-background-fetch');

function emitHeadlessEvent(timeout: boolean) {
  return Scheduler.registerHeadlessTask.mock.lastCall[0]({
    taskId: 'fetch',
    timeout,
  });
}

beforeEach(() => jest.clearAllMocks());

describe('with a subscribed task', () => {
  const subscribedTask = jest.fn(async () => {});
  let unsubscribe: () => void;

  beforeEach(() => {
    unsubscribe = nativeBackgroundFetch.subscribe(subscribedTask);
  });

  afterEach(() => unsubscribe());

  it('finishes the fetch although the task fails', async () => {
    const [, onFetch] = Scheduler.configure.mock.lastCall;
    subscribedTask.mockRejectedValueOnce(new Error('Sync failed'));

    await onFetch('fetch');

    expect(subscribedTask).toHaveBeenCalled();
    expect(Scheduler.finish).toHaveBeenCalledWith('fetch');
  });

  it('finishes the fetch on a timeout', () => {
    const [, , onTimeout] = Scheduler.configure.mock.lastCall;

    onTimeout('fetch');

    expect(Scheduler.finish).toHaveBeenCalledWith('fetch');
  });

  it('runs it instead of the headless task', async () => {
    const headlessTask = jest.fn();
    registerHeadlessTask(headlessTask);

    await emitHeadlessEvent(false);

    expect(subscribedTask).toHaveBeenCalled();
    expect(headlessTask).not.toHaveBeenCalled();
  });
});

describe('after the app was closed', () => {
  it('finishes the fetch although the headless task fails', async () => {
    registerHeadlessTask(() => Promise.reject(new Error('Sync failed')));

    await expect(emitHeadlessEvent(false)).rejects.toThrow('Sync failed');

    expect(Scheduler.finish).toHaveBeenCalledWith('fetch');
  });

  it('starts no task on a timeout', async () => {
    const headlessTask = jest.fn();
    registerHeadlessTask(headlessTask);

    await emitHeadlessEvent(true);

    expect(headlessTask).not.toHaveBeenCalled();
    expect(Scheduler.finish).toHaveBeenCalledWith('fetch');
  });
});
