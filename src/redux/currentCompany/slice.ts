import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';

const initialState: {companyId: string | null} = {companyId: null};

/** Mirrors the session's current company. Change it with `session.selectCompany`. */
export const currentCompanySlice = createSlice({
  name: 'currentCompany',
  initialState,
  reducers: {
    currentCompanyChanged(state, {payload}: PayloadAction<string | null>) {
      state.companyId = payload;
    },
  },
  selectors: {selectCurrentCompanyId: state => state.companyId},
});

export const {currentCompanyChanged} = currentCompanySlice.actions;
export const {selectCurrentCompanyId} = currentCompanySlice.selectors;
