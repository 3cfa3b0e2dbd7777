import {BadSettings} from './environment';
import {startServer} from './startServer';

startServer().catch(error => {
  console.error(error instanceof BadSettings ? error.message : error);
  process.exit(1);
});
