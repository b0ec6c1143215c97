import type { Dependencies } from '../../src/dependencies';
import type { DemoUsers } from './accounts';

export function seedDemoFamily(_dependencies: Dependencies, _demoUsers: DemoUsers): void {
  return;
}
