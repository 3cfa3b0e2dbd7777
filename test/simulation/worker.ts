import {DAYS_PER_RUN, TRACE_TAIL_LENGTH} from './report';
import {simulatePatient} from './simulate';

process.on('message', async (seed: number) => {
  const result = await simulatePatient(seed, DAYS_PER_RUN);
  process.send!({...result, trace: result.trace.slice(-TRACE_TAIL_LENGTH)});
});
