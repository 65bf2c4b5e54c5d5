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

export const useFeedbackStore = create<FeedbackState>(() => ({
  toast: null,
  confirmation: null,
}));

export function showToast(
  message: string,
  tone: Toast['tone'] = 'success',
): void {
  useFeedbackStore.setState({toast: {message, tone}});
}

export function hideToast(): void {
  useFeedbackStore.setState({toast: null});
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
