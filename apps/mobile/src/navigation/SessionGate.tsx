import type { ReactNode } from 'react';
import { MemberContext } from '../hooks/useMember';
import { useAppSelector } from '../hooks/useStore';
import { EnrollmentScreen } from '../screens/accounts/EnrollmentScreen';
import { SignInScreen } from '../screens/accounts/SignInScreen';
import { StartingScreen } from '../screens/accounts/StartingScreen';
import { SignedInApp } from './SignedInApp';

/** Sign-in renders outside the navigator, so the requested URL is preserved until the user has signed in. */
export function SessionGate(): ReactNode {
  const session = useAppSelector((state) => state.session);
  if (session.status === 'starting') return <StartingScreen />;
  if (session.status === 'no-organisation') return <EnrollmentScreen email={session.email} />;
  if (session.status !== 'member') return <SignInScreen />;
  return (
    <MemberContext key={session.member.id} value={session.member}>
      <SignedInApp />
    </MemberContext>
  );
}
