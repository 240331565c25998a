import { hasWeights, PHOTOS_DIR } from '../imaging/test/realInputs';

if (!hasWeights) {
  console.log(
    'Skipped the tests of the recogniser, since its weights are not here. "npm run models" fetches them.',
  );
}
if (!PHOTOS_DIR) {
  console.log(
    'Skipped the tests on real photos, since PHOTOS_DIR is not set. See training/recognition/README.md.',
  );
}
