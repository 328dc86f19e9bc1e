import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Account } from '../../ports/auth';
import type { Backend } from '../../ports/backend';
import type { Observer, Stop } from '../../ports/listening';
import type { Services } from '../../ports/services';
import type { AppEvent } from './events';

/** One account's state. Each feature adds its slices to this interface in its `index.ts`. */
export interface RootState {}

export type Selector<Value> = (state: RootState) => Value;

export interface ThunkTools {
  services: Services;
  backend: Backend;
  account: Account;
  /** Writes pending changes to the phone's storage at once. False if a draft or unsent work did not fit. */
  saveNow(): Promise<boolean>;
  /** Calls `listener` now, and again whenever the selected value changes. */
  observe<Value>(select: Selector<Value>, listener: (value: Value) => void): Stop;
  /** Calls `listener` after each of these events. */
  on(events: AppEvent[], listener: () => void): Stop;
  /** What every feature's `exportData` gives, as one object. */
  exportFeatures(): Promise<Record<string, unknown>>;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkTools, UnknownAction>;
export type Thunk<Result = void> = ThunkAction<Result, RootState, ThunkTools, UnknownAction>;

export interface SessionContext extends ThunkTools {
  dispatch: AppDispatch;
  getState(): RootState;
}

/** Work that belongs to no screen. It starts something, and returns how to stop it. */
export type Task = (context: SessionContext) => Stop | void;

/** Keeps part of the store fresh, and tells `progress` each time the server answers. */
export type LiveQuery = (progress: Observer<void>) => Thunk<Stop>;
