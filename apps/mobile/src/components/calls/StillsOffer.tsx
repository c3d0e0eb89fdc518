import { getJoinedFeeds } from '@nearhand/shared/calls';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCallMedia } from '../../hooks/calls/useCallMedia';
import { Button } from '../common/Button';
import { PromptCard } from './PromptCard';

/** Offers audio with still frames while the link is under 100 kbps, until the user has answered once. */
export function StillsOffer(): ReactNode {
  const { t } = useTranslation();
  const { state, controls } = useCallMedia();
  const [isAnswered, setIsAnswered] = useState(false);
  if (isAnswered || !state.stillsRecommended || getJoinedFeeds(state).some(({ stillsOnly }) => stillsOnly))
    return null;

  function acceptOffer(): Promise<void> {
    setIsAnswered(true);
    return controls.setStillsOnly(true);
  }
  return (
    <PromptCard
      testID="stills-offer"
      icon="signal-cellular-outline"
      title={t('calls.stillsOffer.title')}
      message={t('calls.stillsOffer.message')}
    >
      <Button
        grow
        large
        variant="tonal"
        label={t('calls.stillsOffer.decline')}
        onPress={() => setIsAnswered(true)}
      />
      <Button grow large testID="stills-accept" label={t('calls.actions.stills')} onPress={acceptOffer} />
    </PromptCard>
  );
}
