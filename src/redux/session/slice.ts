import {createSelector, createSlice, original} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {replaceEqualDeep} from '@tanstack/react-query';
import type {Account} from '../../types';

interface SessionState {
  account: Account | null;
}

const initialState: SessionState = {account: null};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    // Every sync delivers a new account object, of which usually only the time differs.
    accountChanged: (state, {payload}: PayloadAction<Account>) =>
      replaceEqualDeep(original(state), {account: payload}),
  },
  selectors: {
    selectAccount: state => state.account,
    selectActiveMemberships: createSelector(
      (state: SessionState) => state.account?.memberships,
      memberships =>
        memberships?.filter(({status}) => status === 'active') ?? [],
    ),
  },
});

export const {accountChanged} = sessionSlice.actions;
export const {selectAccount, selectActiveMemberships} = sessionSlice.selectors;
