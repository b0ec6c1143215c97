import type { Dependencies } from '../../src/dependencies';
import { seedParentLink } from '../../testing/seedFamily';
import { rewindClock } from '../../testing/seedStudent';
import type { DemoUsers } from './accounts';

export function seedDemoFamily(
  dependencies: Dependencies,
  { parent, student, advancedStudent }: DemoUsers,
): void {
  seedParentLink(rewindClock(dependencies, student, 14), parent, student);
  seedParentLink(rewindClock(dependencies, advancedStudent, 12), parent, advancedStudent);
}
