import type {ReactElement} from 'react';
import type {SharedFile} from '../../../src/services';
import type {SharedItem} from '../../standIns/types';

interface Props {
  items: SharedItem[];
  getAppWindow: () => Window;
}

export function SharedItems({items, getAppWindow}: Props): ReactElement {
  async function downloadFile({
    file,
    fileName,
    mimeType,
  }: SharedFile): Promise<void> {
    const content = await getAppWindow().rondaDevice.readFileAsBase64(file);
    const link = document.createElement('a');
    link.href = `data:${mimeType};base64,${content}`;
    link.download = fileName;
    link.click();
  }

  return (
    <section>
      <h2>Shared and opened</h2>
      {items.length === 0 && (
        <p>Files, text and links that leave the app appear here.</p>
      )}
      <ol>
        {items.map((item, index) => (
          <li key={index}>
            {item.kind === 'file' && (
              <button onClick={() => downloadFile(item)}>
                {item.fileName}
              </button>
            )}
            {item.kind === 'text' && item.text}
            {item.kind === 'link' && <code>{item.url}</code>}
          </li>
        ))}
      </ol>
    </section>
  );
}
