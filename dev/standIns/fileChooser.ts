interface FileChooserOptions {
  accept: string;
  multiple?: boolean;
}

/** Opens the browser's file chooser. The result is empty when it is canceled. */
export function chooseFiles(options: FileChooserOptions): Promise<File[]> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, {type: 'file', ...options});
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}
