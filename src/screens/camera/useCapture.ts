import {useEffect, useState} from 'react';
import {formatTimestamp} from '../../database/writeContext';
import {useServices, StorageFullError} from '../../services';
import type {FileRef} from '../../services';
import type {PhotoPickerResult} from '../../services/photoLibrary';
import {useSession} from '../../session/hooks';
import type {Photo} from '../../types';
import type {CameraTarget} from './useCameraTarget';
import {usePhotoLocation} from './usePhotoLocation';

export type CaptureProblem =
  | 'storageFull'
  | 'notSaved'
  | 'limitReached'
  | 'unreadable'
  | 'pickerDenied'
  | 'pickerFailed';

type FileWriter = (destination: FileRef) => Promise<void>;

interface CaptureControls {
  /** Whether a shot is still on its way to the disk. */
  isSaving: boolean;
  problem: CaptureProblem | null;
  /** Resolves with whether the shot was saved. */
  saveShot(source: Photo['source'], writeFile: FileWriter): Promise<boolean>;
  pickFromLibrary(): Promise<void>;
  openSystemCamera(): Promise<void>;
}

function toProblem(error: unknown): CaptureProblem {
  return error instanceof StorageFullError ? 'storageFull' : 'notSaved';
}

/** Feeds the capture queue from the viewfinder, the library and the system camera. */
export function useCapture(
  {target, shots, remainingCount, prepareTarget}: CameraTarget,
  isCameraReady: boolean,
): CaptureControls {
  const {clock, media} = useSession();
  const {captureQueue} = media;
  const {files, haptics, photoLibrary} = useServices();
  const getPosition = usePhotoLocation(target);
  const [savingCount, setSavingCount] = useState(0);
  const [problem, setProblem] = useState<CaptureProblem | null>(null);

  // Waiting for the camera keeps the two permission prompts apart.
  useEffect(() => {
    if (isCameraReady) {
      getPosition();
    }
  }, [getPosition, isCameraReady]);

  useEffect(() => {
    const subscription = captureQueue.unreadableCaptures.subscribe(() =>
      setProblem('unreadable'),
    );
    return () => subscription.unsubscribe();
  }, [captureQueue]);

  function reportProblem(newProblem: CaptureProblem): void {
    haptics.play('error');
    setProblem(newProblem);
  }

  async function saveShot(
    source: Photo['source'],
    writeFile: FileWriter,
  ): Promise<boolean> {
    if (remainingCount <= 0) {
      reportProblem('limitReached');
      return false;
    }
    prepareTarget();
    setProblem(null);
    setSavingCount(count => count + 1);
    try {
      const details = {
        source,
        ...getPosition(),
        takenAt: formatTimestamp(clock.now()),
      };
      await captureQueue.addCapture(target, details, writeFile);
      return true;
    } catch (error) {
      reportProblem(toProblem(error));
      return false;
    } finally {
      setSavingCount(count => count - 1);
    }
  }

  async function importPhotos(
    source: Photo['source'],
    openPicker: () => Promise<PhotoPickerResult>,
  ): Promise<void> {
    if (remainingCount <= 0) {
      return reportProblem('limitReached');
    }
    try {
      const result = await openPicker();
      if (result.status !== 'picked') {
        return reportProblem(
          result.status === 'denied' ? 'pickerDenied' : 'pickerFailed',
        );
      }
      // Android before 13 ignores the picker's selection limit.
      for (const file of result.files.slice(0, remainingCount)) {
        void saveShot(source, destination => files.move(file, destination));
      }
      if (result.files.length > remainingCount) {
        reportProblem('limitReached');
      }
    } catch (error) {
      reportProblem(toProblem(error));
    }
  }

  const isQueueOutOfSpace = shots.some(
    shot => 'error' in shot && shot.error instanceof StorageFullError,
  );
  return {
    isSaving: savingCount > 0,
    problem: isQueueOutOfSpace ? 'storageFull' : problem,
    saveShot,
    pickFromLibrary: () =>
      importPhotos('library', () => photoLibrary.pickPhotos(remainingCount)),
    openSystemCamera: () =>
      importPhotos('camera', photoLibrary.openSystemCamera),
  };
}
