import {defineTable} from '../table';

/**
 * A customer's newest visit on a form that asks for a next step. That visit closes
 * the steps of all earlier ones.
 */
export interface NextStepRow {
  /** The customer's id, or the visit's when it has no customer. */
  id: string;
  companyId: string;
  visitId: string;
  userId: string;
  /** False when the visit names no next step. */
  isOpen: boolean;
  dueDate: string | null;
}

export const nextStepsTable = defineTable<NextStepRow>({
  name: 'nextSteps',
  columns: {
    companyId: 'string',
    visitId: 'string',
    userId: 'string',
    isOpen: 'boolean',
    dueDate: 'nullableString',
  },
  indexes: [['companyId', 'isOpen', 'userId', 'dueDate'], ['visitId']],
});
