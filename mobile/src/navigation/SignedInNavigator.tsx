import type { ReactNode } from 'react';
import type { User } from '../api/generated';
import { useUser } from '../hooks/useAccount';
import { useAccountLifecycle } from '../hooks/useAccountLifecycle';
import { CheckInNavigator, ProfileNavigator } from './OnboardingNavigators';
import { ParentNavigator } from './ParentNavigator';
import { StudentNavigator } from './StudentNavigator';
import { TrainerNavigator } from './TrainerNavigator';

const NAVIGATOR_BY_FLOW = {
  profile: ProfileNavigator,
  checkIn: CheckInNavigator,
  student: StudentNavigator,
  parent: ParentNavigator,
  trainer: TrainerNavigator,
};

export function getFlowName({
  role,
  displayName,
  hasCheckedIn,
}: User): keyof typeof NAVIGATOR_BY_FLOW {
  if (role === null || displayName === '') {
    return 'profile';
  }
  return role === 'student' && !hasCheckedIn ? 'checkIn' : role;
}

export function SignedInNavigator(): ReactNode {
  useAccountLifecycle();
  const FlowNavigator = NAVIGATOR_BY_FLOW[getFlowName(useUser())];
  return <FlowNavigator />;
}
