// The process that main.ts hands large requests to.

import { createSideServer } from './createServer';
import { hostedOptions } from './hostedOptions';

// It ends with the server, which finishes its requests after such a signal.
process.on('SIGINT', () => {}).on('SIGTERM', () => {});
process.on('disconnect', () => process.exit());

const server = await createSideServer(hostedOptions());
const address = await server.listen({ host: '127.0.0.1', port: 0 });
process.send!(Number(new URL(address).port));
