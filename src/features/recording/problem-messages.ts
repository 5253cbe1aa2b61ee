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
