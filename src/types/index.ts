// The form model, operations and records are declared once, in the server's schemas.
export type * from '../api/generated/ronda.schemas';
