// A one-question form, for tests about what happens after Submit.
import type {FormDefinition} from '../../src/types';
import {
  addMember,
  type Company,
  createCompany,
  createFieldUser,
  createUser,
  publishForm,
} from './accounts';
import {getVisitCards, startVisit} from './home';
import type {Phone} from './Phone';
import {Runner} from './Runner';

export const FORM_TITLE = 'Ladder check';
export const QUESTION = 'Ladders stand on firm ground';

const DEFINITION: FormDefinition = {
  titleEn: FORM_TITLE,
  titleEs: '',
  icon: 'hardHat',
  tone: 'amber',
  customerRequirement: 'none',
  allowPassRemaining: false,
  steps: [
    {
      id: 'access',
      labelEn: 'Access',
      labelEs: '',
      fields: [
        {
          id: 'ladders',
          type: 'passFail',
          labelEn: QUESTION,
          labelEs: '',
          badWhen: {op: 'equals', value: 'fail'},
        },
      ],
    },
  ],
};

export async function createCompanyWithCrew() {
  const company = await createCompany();
  const form = await publishForm(company, DEFINITION);
  return {company, form, fieldUser: await createFieldUser(company)};
}

export async function createManager(company: Company) {
  const manager = await createUser('Dana Kim');
  await addMember(company, manager, 'manager');
  return manager;
}

/** Goes from Home to the Review page of a new visit. */
export async function openReview(phone: Phone, answer: 'Pass' | 'Fail') {
  const runner = new Runner(phone);
  await startVisit(phone, FORM_TITLE);
  await runner.chooseAnswer(QUESTION, answer);
  await runner.openNextPage();
  return runner;
}

export function getFeedCards(phone: Phone) {
  return getVisitCards(phone, FORM_TITLE);
}

export function getFollowUpCards(phone: Phone) {
  return phone.getButton(new RegExp(`^${QUESTION}`));
}
