import { createServer } from 'node:http';

import sirv from 'sirv';

const [buildDirectory, port] = process.argv.slice(2);

createServer(sirv(buildDirectory)).listen(Number(port), '127.0.0.1');
