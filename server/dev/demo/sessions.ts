import type { Dependencies } from '../../src/dependencies';
import type { DemoUsers } from './accounts';

export function seedDemoSessions(
  _dependencies: Dependencies,
  _demoUsers: DemoUsers,
): Promise<void> {
  return Promise.resolve();
}
