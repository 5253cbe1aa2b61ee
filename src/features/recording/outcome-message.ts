import { PROBLEM_MESSAGES } from '@/features/recording/problem-messages';
import type { RecordingOutcome } from '@/features/recording/recorder-state';

/** Returns null when the user stopped the recording and all of it was saved. */
export function getOutcomeMessage({
  stopReason,
  problem
}: RecordingOutcome): { title: string; message: string } | null {
  const problemMessage = problem && PROBLEM_MESSAGES[problem];
  if (stopReason === 'user') {
    return problemMessage;
  }
  const consequence = problemMessage
    ? `${problemMessage.title}. ${problemMessage.message}`
    : 'Your video and markers are saved. Free up some space before you record again.';
  return {
    title: 'Not enough storage',
    message: `Recording stopped because this phone is almost full. ${consequence}`
  };
}
