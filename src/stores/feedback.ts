import {create} from 'zustand';

import {getErrorMessage} from '../i18n/errorMessages';

export interface Toast {
  message: string;
  tone: 'success' | 'error';
}

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface PendingConfirmation extends ConfirmationRequest {
  resolve: (isConfirmed: boolean) => void;
}

interface FeedbackState {
  toast: Toast | null;
  confirmation: PendingConfirmation | null;
}

const TOAST_DURATION_MS = 4000;

export const useFeedbackStore = create<FeedbackState>(() => ({
  toast: null,
  confirmation: null,
}));

let toastTimer: ReturnType<typeof setTimeout> | undefined;

export function showToast(
  message: string,
  tone: Toast['tone'] = 'success',
): void {
  clearTimeout(toastTimer);
  useFeedbackStore.setState({toast: {message, tone}});
  toastTimer = setTimeout(
    () => useFeedbackStore.setState({toast: null}),
    TOAST_DURATION_MS,
  );
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}

/** Shows a dialog, and resolves to whether the user confirmed. */
export function requestConfirmation(
  request: ConfirmationRequest,
): Promise<boolean> {
  cancelConfirmation();
  return new Promise(resolvePromise => {
    function resolve(isConfirmed: boolean): void {
      useFeedbackStore.setState({confirmation: null});
      resolvePromise(isConfirmed);
    }
    useFeedbackStore.setState({confirmation: {...request, resolve}});
  });
}

export function cancelConfirmation(): void {
  useFeedbackStore.getState().confirmation?.resolve(false);
}
