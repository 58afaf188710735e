export const camera = {
  shutter: 'Take photo',
  hint: 'Tap for one photo. Hold for several.',
  walkHint: 'Shoot this item, then move on. Describe it later.',
  nextItem: 'Next item',
  doneWithCount: 'Done · {{photoCount}}',
  library: 'Choose from library',
  systemCamera: 'Use the phone’s camera app',
  noteTitle: 'Photos for your note',
  zoom: 'Zoom',
  torch: 'Flashlight',
  flash: {
    off: 'Flash off',
    auto: 'Flash automatic',
    on: 'Flash on',
    autoMark: 'A',
  },
  unavailable: {
    denied: {
      title: 'Ronda needs the camera',
      message:
        'Allow camera access in your phone’s settings, then come back. Your work is saved.',
    },
    missing: {
      title: 'No camera found',
      message: 'You can still add photos from the library.',
    },
    busy: {
      title: 'The camera is busy',
      message:
        'Another app may be using it. Close that app and the camera comes back by itself.',
    },
    failed: {
      title: 'The camera didn’t start',
      message:
        'Your photos are safe. You can keep going with the phone’s own camera app.',
    },
  },
  problems: {
    storageFull:
      'This phone’s storage is full, so no more photos fit. Your earlier photos and answers are safe.',
    notSaved: 'That photo wasn’t saved. Take it again.',
    limitReached: 'No more photos fit here. Delete some to add others.',
    unreadable:
      'A file was left out because it isn’t a photo, or is over 120 megapixels.',
    pickerDenied: 'Allow access to your photos in your phone’s settings.',
    pickerFailed: 'The phone couldn’t get the photo. Try again.',
  },
} as const;
