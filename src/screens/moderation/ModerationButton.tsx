import {useMutation} from '@tanstack/react-query';
import type {ComponentProps} from 'react';

import {useApi} from '../../api/ApiContext';
import type {ApiClient} from '../../api/client';
import {useIsOffline} from '../../api/connectivity';
import {Button} from '../../components/Button';
import {
  type ConfirmationRequest,
  requestConfirmation,
  showErrorToast,
  showToast,
} from '../../stores/feedback';
import {useTrackCache} from '../../components/trackAdmin/useTrackCache';

interface Props extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  confirmation?: ConfirmationRequest;
  sendRequest: (api: ApiClient) => Promise<unknown>;
  successMessage: string;
}

/** Confirms a decision, sends it, and reloads everything that it affects. */
export function ModerationButton({
  confirmation,
  sendRequest,
  successMessage,
  ...buttonProps
}: Props) {
  const api = useApi();
  const isOffline = useIsOffline();
  const {reloadTrackData} = useTrackCache();
  const decision = useMutation({
    mutationFn: () => sendRequest(api),
    onSuccess: () => showToast(successMessage),
    onError: showErrorToast,
    // A refusal can mean that another moderator has already decided.
    onSettled: reloadTrackData,
  });

  async function confirmAndSend(): Promise<void> {
    if (!confirmation || (await requestConfirmation(confirmation))) {
      decision.mutate();
    }
  }

  return (
    <Button
      isCompact
      isLoading={decision.isPending}
      disabled={isOffline}
      onPress={confirmAndSend}
      {...buttonProps}
    />
  );
}
