import type { RecordingOutcome } from '@/features/recording/recorder-state';
import type { VideoProblem } from '@/features/recording/video-list.repository';

export const PROBLEM_MESSAGES: Record<VideoProblem, { title: string; message: string }> = {
  unsaved: {
    title: 'Recording not saved yet',
    message:
      'Its video and markers are still on this phone. Free up some space if storage is full, then try again.'
  },
  unplayable: {
    title: 'This recording won’t play',
    message: 'It was cut off before the video was finished. The rest of your project is safe.'
  },
  partlyUnplayable: {
    title: 'Part of a recording won’t play',
    message: 'That part was cut off before it was finished. You can still review the rest.'
  }
};

const LOW_STORAGE_CONSEQUENCES: Record<VideoProblem | 'saved', string> = {
  saved: 'Your video and markers are saved. Free up some space before you record again.',
  unsaved: 'Your video and markers are still here. To save them, free up space and tap Try again.',
  unplayable: 'The video was cut off and won’t play. The rest of your project is safe.',
  partlyUnplayable: 'Part of the video was cut off and won’t play. You can still review the rest.'
};

/** Returns null when the user stopped the recording and all of it was saved. */
export function getOutcomeMessage({
  stopReason,
  problem
}: RecordingOutcome): { title: string; message: string } | null {
  if (stopReason === 'user') {
    return problem && PROBLEM_MESSAGES[problem];
  }
  const consequence = LOW_STORAGE_CONSEQUENCES[problem ?? 'saved'];
  return {
    title: 'Not enough storage',
    message: `Recording stopped because this phone is almost full. ${consequence}`
  };
}
