import { useEffect, useState, type ComponentType, type PropsWithChildren, type ReactNode } from 'react';
import { useAppSelector } from '../../hooks/useStore';
import { showError } from '../../services/toast';

/** Loads and mounts the voice controller while hands-free mode is on. */
export function HandsFreeProvider({ children }: PropsWithChildren): ReactNode {
  const handsFree = useAppSelector((state) => state.preferences.handsFree);
  const [handsFreeModule, setHandsFreeModule] = useState<{ VoiceController: ComponentType }>();
  useEffect(() => {
    if (handsFree) import('../../screens').then(setHandsFreeModule, showError);
  }, [handsFree]);

  return (
    <>
      {children}
      {handsFree && handsFreeModule && <handsFreeModule.VoiceController />}
    </>
  );
}
