// The process that main.ts hands large requests to.

import { serveParent } from '@almirah/imaging';

import { createSideServer } from './createServer';
import { hostedOptions } from './hostedOptions';

const parent = serveParent();
const server = await createSideServer(hostedOptions());
const address = await server.listen({ host: '127.0.0.1', port: 0 });
parent.tell(Number(new URL(address).port));
