import type {MarkupShape} from '../types';

/** For the dark screens that show a photo or the viewfinder. */
export const mediaColors = {
  surface: '#1D232D',
  text: '#FFFFFF',
  textSecondary: '#C3CAD6',
} as const;

export const markupColors: Record<MarkupShape['color'], string> = {
  red: '#FF3B30',
  yellow: '#FFD60A',
  blue: '#2F9BFF',
  white: '#FFFFFF',
};
