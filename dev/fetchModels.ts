import { weights } from '../imaging/test/realInputs';

await weights.fetch(console);
if (weights.state().is === 'ready') console.log(weights.folder);
else process.exitCode = 1;
