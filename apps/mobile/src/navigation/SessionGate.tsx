import type { ReactNode } from 'react';
import { MemberContext } from '../hooks/useMember';
import { useAppSelector } from '../hooks/useStore';
import { EnrollmentScreen } from '../screens/accounts/EnrollmentScreen';
import { SignInScreen } from '../screens/accounts/SignInScreen';
import { StartingScreen } from '../screens/accounts/StartingScreen';
import { SignedInApp } from './SignedInApp';

/** The sign-in stands outside the navigator, so the URL that was asked for is still there afterwards. */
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
