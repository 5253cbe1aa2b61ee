import type { Markup } from '@/db/schema/state-tables';
import { getMarks } from '@/features/markup/markup.repository';
import { createTestAppServices } from '@tests/support/create-test-app-services';
import { createProject, type StateOptions } from '@tests/support/factories';

/** A landscape photo without zoom. One unit is 4 px. */
export const FRAME = { x: 0, y: 0, width: 400, height: 300, zoom: 1 };

/** Builds a red arrow across the middle of the photo, without storing it. */
export function buildMark(values: Partial<Markup> = {}): Markup {
  const coordinates = { x1: 0.25, y1: 0.5, x2: 0.75, y2: 0.5 };
  const row = { id: 'mark', photoId: 'photo', pinNumber: null, partId: null, z: 0 };

  return { ...row, kind: 'arrow', color: 'red', ...coordinates, ...values };
}

export function buildCircle(values: Partial<Markup> = {}): Markup {
  return buildMark({ id: 'circle', kind: 'circle', y1: 0.25, y2: 0.75, ...values });
}

/** The radius is 4% of the photo's width. */
export function buildPin({ x1 = 0.5, y1 = 0.5, ...values }: Partial<Markup> = {}): Markup {
  const coordinates = { x1, y1, x2: x1 + 0.04, y2: y1 };

  return buildMark({ id: 'pin', kind: 'pin', pinNumber: 1, ...coordinates, ...values });
}

export function createStateFixture(options: StateOptions = {}) {
  const services = createTestAppServices();
  const project = createProject(services, { states: [options] });
  const [state] = project.states;
  const photoId = state.primaryPhotoId;

  return {
    services,
    project,
    state,
    photoId,
    readMarks: () => getMarks(services.store.database, photoId)
  };
}
