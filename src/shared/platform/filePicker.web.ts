import type { PickedFile } from './filePicker';

export function pickFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  // In the page, since a browser may discard an input that nothing holds while its chooser is open.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      input.remove();
      if (!file) resolve(null);
      else
        resolve({ size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) });
    };
    input.click();
  });
}
