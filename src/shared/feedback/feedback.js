// Toasts, questions and the upgrade sheet can be asked for from anywhere; `Overlays` draws them.
import { create } from 'zustand';
import { PlanRefusal, Refusal } from '../../../lib/errors';
import { t } from '../../i18n';

// In a browser that is out of quota, SQLite reports an I/O error.
const DISK_FULL =
  /quota|disk I\/O error|disk is full|no space left|ENOSPC|enough space|out of space/i;

export const useOverlays = create(() => ({
  toast: null,
  question: null,
  upgrade: null,
  hosts: [],
}));

const TOAST_MS = 3000;

export function toast(message) {
  // The timeout starts when the toast is first displayed, so a slow render cannot consume it.
  let expiresAt;
  function getExpiryTime() {
    expiresAt ??= Date.now() + TOAST_MS;
    return expiresAt;
  }
  useOverlays.setState({ toast: { message, getExpiryTime } });
}

/** Asks `{ title, message, action, cancel, destructive }` and resolves to whether the user agreed. */
export function ask(question) {
  useOverlays.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed) => {
      useOverlays.setState({ question: null });
      resolve(agreed);
    };
    useOverlays.setState({ question: { ...question, answer } });
  });
}

export const askToDelete = (title, message) =>
  ask({ title, message, action: t('common.delete'), destructive: true });

/** Opens the upgrade sheet for a feature or limit of the plan table. */
export const offerUpgrade = (need, message = t(`plans.need.${need}`)) =>
  useOverlays.setState({ upgrade: { need, message } });

/** Any error as a sentence for the user. */
export function messageOf(error) {
  if (error instanceof Refusal) return error.message;
  return t(
    DISK_FULL.test(`${error?.name} ${error?.message}`)
      ? 'common.error.diskFull'
      : 'common.error.unexpected',
  );
}

/** The one place where an error becomes the upgrade sheet, a message under a field, or a notice. */
export function showFailure(error, form) {
  if (error instanceof PlanRefusal) return offerUpgrade(error.need, error.message);
  if (!(error instanceof Refusal)) console.error(error);
  if (error.field && form?.getValues(error.field) !== undefined) {
    return form.setError(error.field, { message: error.message }, { shouldFocus: true });
  }
  ask({
    title: t('common.error.title'),
    message: messageOf(error),
    action: t('common.ok'),
    cancel: null,
    failure: error,
  });
}
