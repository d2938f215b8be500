import { pressButton } from './actions';
import { renderApp } from './renderApp';

export async function renderSettings(options) {
  const app = await renderApp(options);
  await pressButton('Settings');
  return app;
}
