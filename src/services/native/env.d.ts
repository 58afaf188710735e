/** Build settings, which Babel inlines from the environment or `.env`. */
declare module '@env' {
  export const RONDA_API_URL: string | undefined;
}
