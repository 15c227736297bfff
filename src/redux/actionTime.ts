import { isAction, type Middleware } from '@reduxjs/toolkit';

/** Gives every action the time of its dispatch, so that reducers can use it and stay pure. */
export const addActionTime: Middleware = () => (next) => (action) =>
  next(isAction(action) ? { ...action, dispatchTime: Date.now() } : action);

export function getActionTime(action: { type: string; dispatchTime?: number }): number {
  return action.dispatchTime ?? 0;
}
