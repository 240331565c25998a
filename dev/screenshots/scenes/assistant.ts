import { status } from '../../../server/test/ai/modelDouble';
import { ask } from '../../e2e/listSteps';
import { button, press, shown } from '../../e2e/steps';
import { expect, scene } from '../scene';

scene('assistant', async ({ page, phone, server, model, fillDemo, shot }) => {
  const answers = page.getByText('Worked out from your records');
  await fillDemo();
  await phone.startAt('Assistant');
  await shot('assistant-welcome');

  await ask(page, 'Where is my telescope?');
  await expect(answers).toHaveCount(1);
  await ask(page, 'What should I sell?');
  await expect(answers).toHaveCount(2);
  await shot('assistant');

  await ask(page, 'What should I insure?');
  await expect(answers).toHaveCount(3);
  await shot('assistant-insurance');
  await press(page, 'Add to an insurance report');
  await shot('add-to-list');
  await press(page, 'Close');

  await press(page, 'Plan a purchase');
  await expect(answers).toHaveCount(4);
  await shot('assistant-plan');

  await ask(page, 'What goes with my burgundy skirt?');
  await expect(answers).toHaveCount(5);
  await shot('assistant-looks');

  await ask(page, 'Which room is worth the most?');
  await expect(answers).toHaveCount(6);
  await ask(page, 'Which tools are metric?');
  await expect(answers).toHaveCount(7);
  await shot('assistant-unclear');

  await server.setAi('model');
  model.reply(status(401, 'Unauthorized'));
  const heard = page.waitForResponse(/ai\/capabilities/);
  await page.reload();
  await heard;
  await phone.openTab('Assistant');
  await ask(page, 'Do I have too many shoes?');
  await expect(button(page, 'Send again')).toBeVisible();
  await phone.setOffline(true);
  await expect(shown(page, 'Connect to ask a question')).toBeVisible();
  await shot('assistant-offline');
});
