import {DatabaseUnreachable} from './server/database';
import {PortProblem} from './server/ports';
import {startEverything} from './server/startEverything';

startEverything().catch((error: unknown) => {
  const isExplained =
    error instanceof DatabaseUnreachable || error instanceof PortProblem;
  console.error(isExplained ? error.message : error);
  process.exit(1);
});
