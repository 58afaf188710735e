import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {connectivitySlice} from './connectivity/slice';
import {currentCompanySlice} from './currentCompany/slice';
import {formEditorSlice} from './formEditor/slice';
import {sessionSlice} from './session/slice';

const rootReducer = combineSlices(
  connectivitySlice,
  currentCompanySlice,
  formEditorSlice,
  sessionSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof configureStore<RootState>>;
export type AppDispatch = AppStore['dispatch'];

export function createStore(preloadedState?: Partial<RootState>): AppStore {
  return configureStore({reducer: rootReducer, preloadedState});
}
