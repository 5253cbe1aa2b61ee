import type { Markup } from '@/db/schema/state-tables';
import { createMark, type StateOptions } from '@tests/support/factories';
import { renderApp } from '@tests/support/render-app';

import { createStateFixture } from './markup-fixtures';

interface EditorOptions extends StateOptions {
  marks?: Partial<Markup>[];
}

/** Launches the app and opens the markup editor on the primary photo of a new state. */
export async function openEditor({ marks = [], ...stateOptions }: EditorOptions = {}) {
  const { services, state, photoId, readMarks } = createStateFixture(stateOptions);
  marks.forEach((mark, z) => createMark(services, photoId, { ...mark, photoId, z }));
  const app = await renderApp(services);
  await app.openScreen('MarkupEditor', { photoId, stateId: state.id });

  return { app, state, photoId, readMarks };
}
