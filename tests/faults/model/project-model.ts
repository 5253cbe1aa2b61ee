import { cloneDeep } from 'es-toolkit/object';

import type { GuideOrder, PhotoSlot } from '@/db/schema/enums';

import type { Capture, ProjectOperations, StateView } from './project-operations';

interface ModelProject {
  states: StateView[];
  /** Oldest first. It can contain states that were deleted or reset since. */
  completionLog: StateView[];
  order: GuideOrder;
  runCount: number;
  isStarted: boolean;
}

interface ModelShot {
  state: StateView;
  slot: PhotoSlot;
  /** Set while the shot is in a slot of the preceding state. */
  merge?: { source: StateView; targetNote: string | null };
}

function createModelState(photoLabel: string | null): StateView {
  const photoLabels = { primary: photoLabel, detail1: null, detail2: null, tray: null };

  return { photoLabels, changeNote: null, partNames: [], isCompleted: false };
}

function joinNotes(first: string | null, second: string | null) {
  return first && second ? `${first}\n${second}` : (first ?? second);
}

function listSteps({ states, order }: ModelProject) {
  return order === 'forward' ? states : [...states].reverse();
}

function getCurrentIndex(project: ModelProject) {
  const index = listSteps(project).findIndex(step => !step.isCompleted);

  return index === -1 ? project.states.length : index;
}

/** The app's rules on plain arrays. It shares no code with the app. */
export class ProjectModel implements ProjectOperations {
  project: ModelProject = {
    states: [],
    completionLog: [],
    order: 'reverse',
    runCount: 1,
    isStarted: false
  };
  readonly projects = [this.project];
  captureCount = 0;
  shot: ModelShot | null = null;
  exportedProject: ModelProject | null = null;

  /** Returns -1 when every step is complete. */
  getCurrentPosition() {
    return this.project.states.indexOf(listSteps(this.project)[getCurrentIndex(this.project)]);
  }

  canChangeSlot(slot: PhotoSlot) {
    const { shot, project } = this;
    const isFirstState = shot?.slot === 'primary' && shot.state === project.states[0];

    return shot !== null && shot.slot !== slot && !isFirstState;
  }

  capturePhoto({ photoLabel, position, changeNote, partNames }: Capture) {
    const state = { ...createModelState(photoLabel), changeNote, partNames };
    this.project.states.splice(position, 0, state);
    this.shot = { state, slot: 'primary' };
    this.captureCount += 1;
  }

  changeSlot(slot: PhotoSlot) {
    const { states } = this.project;
    const { state, slot: previousSlot, merge } = this.shot!;
    const position = states.indexOf(state);
    const photoLabel = state.photoLabels[previousSlot];
    state.photoLabels[previousSlot] = null;

    if (merge === undefined) {
      const target = states[position - 1];
      const newMerge = { source: { ...state }, targetNote: target.changeNote };
      this.moveParts(position);
      states.splice(position, 1);
      this.shot = { state: target, slot, merge: newMerge };
    } else if (slot === 'primary') {
      const newState = createModelState(photoLabel);
      newState.partNames = merge.source.partNames.filter(name => state.partNames.includes(name));
      state.partNames = state.partNames.filter(name => !newState.partNames.includes(name));
      if (state.changeNote === joinNotes(merge.targetNote, merge.source.changeNote)) {
        state.changeNote = merge.targetNote;
        newState.changeNote = merge.source.changeNote;
      }
      states.splice(position + 1, 0, newState);
      this.shot = { state: newState, slot };
    } else {
      this.shot = { state, slot, merge };
    }
    this.shot.state.photoLabels[slot] = photoLabel;
  }

  moveParts(position: number) {
    const [target, source] = this.project.states.slice(position - 1);
    target.partNames = [...target.partNames, ...source.partNames];
    target.changeNote = joinNotes(target.changeNote, source.changeNote);
    source.partNames = [];
    source.changeNote = null;
  }

  moveState(position: number, targetPosition: number) {
    const [state] = this.project.states.splice(position, 1);
    this.project.states.splice(targetPosition, 0, state);
    this.shot = null;
  }

  deleteState(position: number) {
    this.project.states.splice(position, 1);
    this.shot = null;
  }

  startGuide(order: GuideOrder) {
    this.project.order = order;
    this.project.isStarted = true;
  }

  completeStep(position: number) {
    if (position === this.getCurrentPosition()) {
      this.project.states[position].isCompleted = true;
      this.project.completionLog.push(this.project.states[position]);
    }
  }

  undoStep() {
    const { states, completionLog } = this.project;
    const lastStep = completionLog.findLast(state => state.isCompleted && states.includes(state));
    if (lastStep) {
      lastStep.isCompleted = false;
    }
  }

  resetGuide() {
    this.project.states.forEach(state => (state.isCompleted = false));
    this.project.runCount += 1;
    this.project.isStarted = false;
  }

  exportProject() {
    this.exportedProject = cloneDeep(this.project);
  }

  importProject(keepsProgress: boolean) {
    const { states, completionLog, order, runCount } = cloneDeep(this.exportedProject!);
    for (const state of states) {
      // A project file lists the detail photos without gaps.
      if (state.photoLabels.detail1 === null) {
        state.photoLabels.detail1 = state.photoLabels.detail2;
        state.photoLabels.detail2 = null;
      }
      state.isCompleted &&= keepsProgress;
    }
    this.project = {
      states,
      completionLog,
      order: keepsProgress ? order : 'reverse',
      runCount: keepsProgress ? runCount : 1,
      isStarted: states.some(state => state.isCompleted)
    };
    this.projects.push(this.project);
    this.shot = null;
  }

  readProject(projectIndex: number) {
    const project = this.projects[projectIndex];
    const { states, order, runCount } = project;
    const completedCount = states.filter(state => state.isCompleted).length;
    const percent = states.length === 0 ? 0 : Math.floor((100 * completedCount) / states.length);

    return { states, order, runCount, percent, currentIndex: getCurrentIndex(project) };
  }
}
