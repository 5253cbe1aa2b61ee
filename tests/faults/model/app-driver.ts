import { mapValues } from 'es-toolkit/object';
import { randomUUID } from 'node:crypto';

import { commitDeletion } from '@/db/file-transactions';
import type { GuideOrder, PhotoSlot } from '@/db/schema/enums';
import { savePendingShot } from '@/features/capture/pending-shot.service';
import { takePendingShot } from '@/features/capture/shot-file.service';
import { findShot, moveShot } from '@/features/capture/shot.repository';
import { findGuideProgress } from '@/features/guide/guide-progress.repository';
import {
  completeStep,
  resetGuideRun,
  startGuideRun,
  undoLastStep
} from '@/features/guide/guide-run.repository';
import { insertPart } from '@/features/parts/part.repository';
import { movePartsToPreviousState } from '@/features/states/part-move.repository';
import type { MergeRecord } from '@/features/states/state-merge.repository';
import { countStates } from '@/features/states/state-order.repository';
import {
  deleteState,
  findStateAtPosition,
  getState,
  moveState,
  updateStateText
} from '@/features/states/state.repository';
import { resolveDocumentUri } from '@/platform/file-locations';
import {
  exportToBytes,
  importFromBytes
} from '@tests/features/project-files/project-file-fixtures';
import type { TestAppServices } from '@tests/support/create-test-app-services';
import { createProject } from '@tests/support/factories';

import { createCopyingImage, createLabeledJpeg, readJpegLabel } from './labeled-images';
import type { Capture, ProjectOperations, StateView } from './project-operations';

const STATES_QUERY = `
  select
    json_object(
      'primary', (select path from photos where id = primary_photo_id),
      'detail1', (select path from photos where id = detail1_photo_id),
      'detail2', (select path from photos where id = detail2_photo_id),
      'tray', (select path from photos where id = tray_photo_id)
    ),
    change_note,
    (select json_group_array(name order by parts.position) from parts where state_id = states.id),
    id in (select state_id from completed_steps)
  from states where project_id = ? order by position`;

/** Runs each operation through the services and repositories that the screens call. */
export class AppDriver implements ProjectOperations {
  private readonly services: TestAppServices;
  private readonly store: TestAppServices['store'];
  private readonly projectIds: string[];
  private projectId: string;
  private session?: { photoId: string; followingStateCount: number; mergeRecord?: MergeRecord };
  private exportedBytes = new Uint8Array();

  constructor(services: TestAppServices) {
    services.images.decodeImage = async uri => createCopyingImage(services.storage, uri);
    this.services = services;
    this.store = services.store;
    this.projectId = createProject(services).id;
    this.projectIds = [this.projectId];
  }

  async capturePhoto({ photoLabel, position, changeNote, partNames }: Capture) {
    const { services, store, projectId } = this;
    const followingStateCount = countStates(store.database, projectId) - position;
    services.camera.queuedPictures.push(createLabeledJpeg(photoLabel));
    const shot = await takePendingShot(services, services.camera, {
      projectId,
      followingStateCount
    });
    const stateId = await savePendingShot(services, shot);
    store.runTransaction(transaction => {
      updateStateText(transaction, stateId, { changeNote });
      for (const name of partNames) {
        insertPart(transaction, { id: randomUUID(), stateId, name, quantity: 1 });
      }
    });
    const photoId = getState(store.database, stateId).primaryPhotoId;
    this.session = { photoId, followingStateCount };
  }

  async changeSlot(targetSlot: PhotoSlot) {
    const session = this.session!;
    const { followingStateCount, photoId, mergeRecord } = session;
    const shot = findShot(this.store.database, this.projectId, followingStateCount, photoId)!;
    session.mergeRecord = await commitDeletion(this.services, transaction =>
      moveShot(transaction, shot, { targetSlot, mergeRecord, newStateId: randomUUID() })
    );
  }

  moveParts(position: number) {
    this.store.runTransaction(transaction =>
      movePartsToPreviousState(transaction, this.projectId, position)
    );
  }

  moveState(position: number, targetPosition: number) {
    const stateId = this.getStateId(position);
    this.store.runTransaction(transaction => moveState(transaction, stateId, targetPosition));
  }

  async deleteState(position: number) {
    const stateId = this.getStateId(position);
    await commitDeletion(this.services, transaction => deleteState(transaction, stateId));
  }

  startGuide(order: GuideOrder) {
    const run = { id: randomUUID(), projectId: this.projectId, order };
    this.store.runTransaction(transaction => startGuideRun(transaction, run));
  }

  completeStep(position: number) {
    const stateId = this.getStateId(position);
    this.store.runTransaction(transaction => completeStep(transaction, this.projectId, stateId));
  }

  undoStep() {
    this.store.runTransaction(transaction => undoLastStep(transaction, this.projectId));
  }

  resetGuide() {
    this.store.runTransaction(transaction => resetGuideRun(transaction, this.projectId));
  }

  async exportProject() {
    this.exportedBytes = await exportToBytes(this.services, this.projectId);
  }

  async importProject(keepsProgress: boolean) {
    this.projectId = await importFromBytes(this.services, this.exportedBytes, { keepsProgress });
    this.projectIds.push(this.projectId);
  }

  readProject(projectIndex: number) {
    const projectId = this.projectIds[projectIndex];
    const progress = findGuideProgress(this.store.database, projectId)!;
    const { order, runCount, currentIndex, percent } = progress;

    return { states: this.readStates(projectId), order, runCount, currentIndex, percent };
  }

  private readStates(projectId: string): StateView[] {
    const { database, files, storage } = this.services;
    const rows = database.sqlite.exec(STATES_QUERY, [projectId]).flatMap(result => result.values);
    const readLabel = (path: string | null) =>
      path && readJpegLabel(storage.getFile(resolveDocumentUri(files, path)).bytes);

    return rows.map(([pathsJson, changeNote, partNamesJson, isCompleted]) => {
      const paths: StateView['photoLabels'] = JSON.parse(String(pathsJson));

      return {
        photoLabels: mapValues(paths, readLabel),
        changeNote: changeNote === null ? null : String(changeNote),
        partNames: JSON.parse(String(partNamesJson)),
        isCompleted: isCompleted === 1
      };
    });
  }

  private getStateId(position: number) {
    return findStateAtPosition(this.store.database, this.projectId, position)!.id;
  }
}
