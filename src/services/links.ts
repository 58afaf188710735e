import type {Links} from './system';

/** The part of React Native's `Linking` that opens other apps. */
interface LinkOpener {
  openSettings(): Promise<unknown>;
  openURL(url: string): Promise<unknown>;
}

/** Turns an extension, as in `555-0100 ext. 12`, into a pause and its digits. */
function createDialerUrl(phoneNumber: string): string {
  const dialString = phoneNumber
    .replace(/(ext\D*|x\s*)(?=\d+\s*$)/i, ',')
    .replace(/[^\d+,]/g, '');
  return `tel:${dialString}`;
}

function createMailUrl(emailAddress: string): string {
  const parts = emailAddress.trim().split('@');
  return `mailto:${parts.map(encodeURIComponent).join('@')}`;
}

function isFulfilled(promise: Promise<unknown>): Promise<boolean> {
  return promise.then(
    () => true,
    () => false,
  );
}

export function createLinks(opener: LinkOpener): Links {
  return {
    openSettings: () => isFulfilled(opener.openSettings()),
    openDialer: phoneNumber =>
      isFulfilled(opener.openURL(createDialerUrl(phoneNumber))),
    openMailComposer: emailAddress =>
      isFulfilled(opener.openURL(createMailUrl(emailAddress))),
  };
}
