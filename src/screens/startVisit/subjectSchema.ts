import {object, type ObjectSchema, string, type StringSchema} from 'yup';
import type {TranslationKey} from '../../i18n';
import type {FormDefinition} from '../../types';
import {shortTextRule} from '../../validation/rules';

/** Whom and what a visit is for. */
export interface SubjectValues {
  customerId: string | null;
  siteId: string | null;
  workOrder: string;
}

export interface SubjectRequirements {
  isCustomerRequired: boolean;
  isSiteRequired: boolean;
}

export function getSubjectRequirements({
  customerRequirement,
}: FormDefinition): SubjectRequirements {
  const isSiteRequired = customerRequirement === 'customerAndSite';
  return {
    isCustomerRequired: isSiteRequired || customerRequirement === 'customer',
    isSiteRequired,
  };
}

function buildIdRule(
  isRequired: boolean,
  message: TranslationKey,
): StringSchema<string | null> {
  return isRequired
    ? string().required(message)
    : string().defined().nullable();
}

export function buildSubjectSchema({
  isCustomerRequired,
  isSiteRequired,
}: SubjectRequirements): ObjectSchema<SubjectValues> {
  return object({
    customerId: buildIdRule(isCustomerRequired, 'startVisit.customer.required'),
    siteId: buildIdRule(isSiteRequired, 'startVisit.site.required'),
    workOrder: shortTextRule,
  });
}
