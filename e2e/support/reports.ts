import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {expect} from '@playwright/test';
import {runPythonModule} from '../../dev/stack/python';
import type {Phone} from './Phone';

/** Waits for the share sheet's item at `index`, and returns it with its content. */
export async function waitForSharedFile(phone: Phone, index = 0) {
  const findItem = async () =>
    (await phone.getDeviceState()).sharedItems[index];
  await expect.poll(findItem, {timeout: 60_000}).toBeDefined();
  const item = await findItem();
  if (item?.kind !== 'file') {
    throw new Error(`Shared item ${index} has kind ${item?.kind}, not file`);
  }
  const base64 = await phone.page.evaluate(
    file => window.rondaDevice.readFileAsBase64(file),
    item.file,
  );
  return {...item, content: Buffer.from(base64, 'base64')};
}

/** Returns a PDF's text, with each run of white space as one space, and its image count. */
export async function readPdf(content: Buffer) {
  const {getDocument, OPS} = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({data: new Uint8Array(content)}).promise;
  const texts: string[] = [];
  let imageCount = 0;
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const {items} = await page.getTextContent();
    texts.push(...items.map(item => ('str' in item ? item.str : '')));
    const {fnArray} = await page.getOperatorList();
    imageCount += fnArray.filter(code => code === OPS.paintImageXObject).length;
  }
  await pdf.destroy();
  return {text: texts.join(' ').replace(/\s+/g, ' '), imageCount};
}

/** Returns the XML of a workbook's first sheet. Its files are written to `outputDirectory`. */
export function readFirstSheet(
  content: Buffer,
  outputDirectory: string,
): string {
  const workbookPath = path.join(outputDirectory, 'export.xlsx');
  writeFileSync(workbookPath, content);
  runPythonModule(['zipfile', '--extract', workbookPath, outputDirectory]);
  return readFileSync(
    path.join(outputDirectory, 'xl/worksheets/sheet1.xml'),
    'utf8',
  );
}
