import {
  createNativeStackNavigator,
  type NativeStackScreenProps
} from '@react-navigation/native-stack';

import type { PhotoSlot } from '@/db/schema/enums';
import type { ExternalFile } from '@/platform/services/file-exchange';

export type RootStackParamList = {
  Projects: undefined;
  Project: { projectId: string };
  ChooseCover: { projectId: string };
  Settings: undefined;
  About: undefined;
  Licenses: undefined;
  /** The screen sets `isRejected` once it has nothing to lose, so that another file can replace it. */
  ImportProject: { file: ExternalFile; isRejected?: true };
  PrintGuide: { projectId: string };
  /** `stateId` opens that state's step in place of the current step. */
  Guide: { projectId: string; stateId?: string };
  OverlayCamera: { stateId: string; slot: PhotoSlot; stepNumber: number };
  RecordSession: { projectId: string };
  VideoReview: { draftId: string };
  SourceVideos: { projectId: string };
  VideoPlayback: { videoSourceId: string; timeMs: number };
  /** Without `insertPosition`, new states are appended. */
  PhotoCapture: { projectId: string; insertPosition?: number };
  /** Takes one photo that fills or replaces `slot`. */
  SlotCapture: { stateId: string; slot: PhotoSlot };
  /** `slot` is the photo to show first; it defaults to the primary photo. */
  StateEditor: { stateId: string; slot?: PhotoSlot };
  AllParts: { projectId: string };
  MarkupEditor: { photoId: string; stateId: string };
  PhotoViewer: { photoId: string; title?: string };
};

export type ScreenProps<TRouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  TRouteName
>;

/** Each feature declares its screens in a `*.routes.tsx` file; the app combines them. */
export const RootStack = createNativeStackNavigator<RootStackParamList>();
