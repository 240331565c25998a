import { drawnPhoto } from '../../../imaging/test/drawnPhoto';
import {
  addGarment,
  drag,
  openGarment,
  openTouchUp,
} from '../../e2e/touchUpSteps';
import { scene } from '../scene';

scene('touch-up', async ({ page, phone, account, shot }) => {
  const { photo } = await drawnPhoto(
    { type: 't-shirt', colour: 'navy', pattern: 'striped' },
    { width: 900, height: 1200, turn: 12 },
  );
  await addGarment(account, photo);
  await openGarment(page, phone);
  await openTouchUp(page);
  await drag(page, [0.4, 0.6], [0.6, 0.64]);
  await shot('touch-up');
  await page.getByRole('button', { name: 'Undo last change' }).click();
  await page.getByRole('button', { name: 'Turn' }).click();
  await shot('touch-up-turn');
});
