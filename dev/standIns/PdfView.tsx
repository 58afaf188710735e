import type * as PdfJs from 'pdfjs-dist';
import {useEffect, useEffectEvent, useRef} from 'react';
import type {ReactElement, UIEvent} from 'react';
import {View} from 'react-native';
import type {FileRef, PdfViewProps} from '../../src/services';
import {readBlob} from './fileStore';

const RENDER_SCALE = 1.5;

declare const pdfjsLib: typeof PdfJs;

/** PDF.js ships only as an ES module with `import.meta`, which Metro cannot bundle. */
async function loadPdfJs(): Promise<typeof PdfJs> {
  await new Promise((onload, onerror) => {
    const script = document.createElement('script');
    Object.assign(script, {type: 'module', src: '/pdf.js', onload, onerror});
    document.head.append(script);
  });
  pdfjsLib.GlobalWorkerOptions.workerSrc = '/pdf.worker.js';
  return pdfjsLib;
}

async function renderPage(page: PdfJs.PDFPageProxy): Promise<HTMLElement> {
  const viewport = page.getViewport({scale: RENDER_SCALE});
  const canvas = document.createElement('canvas');
  Object.assign(canvas, {width: viewport.width, height: viewport.height});
  await page.render({canvasContext: canvas.getContext('2d')!, viewport})
    .promise;
  return canvas;
}

async function renderPages(
  file: FileRef,
  password: string | undefined,
): Promise<HTMLElement[]> {
  const {getDocument} = await loadPdfJs();
  const data = await (await readBlob(file)).arrayBuffer();
  const loadingTask = getDocument({data, password});
  try {
    const pdf = await loadingTask.promise;
    return await Promise.all(
      Array.from({length: pdf.numPages}, (_, index) =>
        pdf.getPage(index + 1).then(renderPage),
      ),
    );
  } finally {
    await loadingTask.destroy();
  }
}

export function PdfViewStandIn(props: PdfViewProps): ReactElement {
  const {root, path} = props.file;
  const containerRef = useRef<HTMLDivElement>(null);

  const showPages = useEffectEvent((pages: HTMLElement[]) => {
    containerRef.current?.replaceChildren(...pages);
    props.onLoad(pages.length);
  });
  const reportFailure = useEffectEvent((error: Error) =>
    props.onFailure(
      error.name === 'PasswordException' ? 'password' : 'unreadable',
    ),
  );

  useEffect(() => {
    let isCurrent = true;
    renderPages({root, path}, props.password).then(
      pages => isCurrent && showPages(pages),
      error => isCurrent && reportFailure(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [root, path, props.password]);

  function handleScroll({currentTarget}: UIEvent): void {
    const {childElementCount, clientHeight, scrollHeight, scrollTop} =
      currentTarget;
    const centerFraction = (scrollTop + clientHeight / 2) / scrollHeight;
    props.onPageChange?.(Math.ceil(centerFraction * childElementCount));
  }

  return (
    <View style={props.style} testID="pdf-view">
      <div
        ref={containerRef}
        className="pdf-pages"
        tabIndex={0}
        onScroll={handleScroll}
      />
    </View>
  );
}
