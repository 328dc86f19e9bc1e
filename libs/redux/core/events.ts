import { createAction, type ActionCreatorWithoutPayload } from '@reduxjs/toolkit';

export type AppEvent = ActionCreatorWithoutPayload;

export const appResumed = createAction('app/resumed');
export const appBackgrounded = createAction('app/backgrounded');
/** Firestore or the functions have started to answer again. */
export const reconnected = createAction('app/reconnected');
/** The member's date has changed. */
export const dayChanged = createAction('app/dayChanged');
/** The member pulled to refresh or tapped Retry, which restarts that screen's queries, any that failed, and delayed sending. */
export const retryRequested = createAction('app/retryRequested');
/** A background wake-up has done its work, and the system is about to suspend the app. */
export const wakeUpEnded = createAction('app/wakeUpEnded');
